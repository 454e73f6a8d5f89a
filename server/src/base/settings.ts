import { resolve } from 'node:path'
import { IANAZone, SystemZone } from 'luxon'
import * as z from 'zod'

const webUrl = z.url({ protocol: /^https?$/, error: 'Must be an http or https address.' })
const list = z.string().transform((text) => text.split(',').map((item) => item.trim()))

const json = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text)
  } catch {
    context.addIssue('Must be JSON.')
    return z.NEVER
  }
})

const issuer = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  url: webUrl.regex(
    /^https:|^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?(\/|$)/,
    'Must be https, except on loopback.'
  ),
  clientId: z.string().min(1),
  clientSecret: z.string().optional(),
})
export type Issuer = z.infer<typeof issuer>

const schema = z
  .object({
    PORT: z.coerce.number().int().min(0).max(65535).default(3000),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z
      .string()
      .default('data')
      .transform((path) => resolve(path)),
    PUBLIC_URL: webUrl
      .regex(/^\w+:\/\/[^/?#]+\/?$/, 'Must have no path.')
      .transform((url) => new URL(url).origin)
      .optional(),
    TIME_ZONE: z
      .string()
      .refine(IANAZone.isValidZone, 'Must be an IANA zone, such as Europe/Paris.')
      .default(SystemZone.instance.name),
    TRUST_PROXY: z.coerce.number('Must be a number of proxies.').int().min(0).default(0),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
    OIDC_ISSUERS: json.pipe(z.array(issuer)).default([]),
    /** New accounts need somebody's invite code, but for the first. */
    INVITE_ONLY: z.stringbool().default(false),
    /** How people reach the operator: an e-mail address, a web address or plain words. */
    OPERATOR_CONTACT: z.string().max(300).optional(),
    /** A text file of the operator's own terms. */
    TERMS_FILE: z.string().optional(),
    DISK_RESERVE_MB: z.coerce.number().min(0).optional(),
    IDLE_TIMEOUT_SEC: z.coerce.number().positive().default(60),
    S3_URL: webUrl.transform((url) => url.replace(/\/$/, '')).optional(),
    S3_REGION: z.string().default('us-east-1'),
    S3_ACCESS_KEY_ID: z.string().optional(),
    S3_SECRET_ACCESS_KEY: z.string().optional(),
    VALKEY_URL: z
      .url({ protocol: /^rediss?$/, error: 'Must be a redis:// or rediss:// address.' })
      .optional(),
    PROXY_SENDS_MEDIA: z.stringbool().default(false),
    METRICS_PORT: z.coerce.number().int().min(0).max(65535).optional(),
    METRICS_HOST: z.string().default('127.0.0.1'),
    IOS_APP_ID: z.string().optional(),
    ANDROID_PACKAGE: z.string().optional(),
    ANDROID_CERT_SHA256: list.optional(),
  })
  .refine(
    (given) => !given.S3_URL || (given.S3_ACCESS_KEY_ID && given.S3_SECRET_ACCESS_KEY),
    'S3_URL needs S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY.'
  )
  .refine(
    (given) => !given.VALKEY_URL || given.S3_URL,
    'VALKEY_URL needs S3_URL: workers share media through the bucket.'
  )
  .refine(
    (given) => !given.PROXY_SENDS_MEDIA || given.TRUST_PROXY > 0,
    'PROXY_SENDS_MEDIA needs a proxy, counted in TRUST_PROXY.'
  )
export type Settings = z.infer<typeof schema>

export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.entries(env).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ])
  const result = schema.safeParse(Object.fromEntries(given))
  if (!result.success) throw new Error(`Bad settings:\n${z.prettifyError(result.error)}`)
  return result.data
}
