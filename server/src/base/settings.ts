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

const schema = z.object({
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
  IOS_APP_ID: z.string().optional(),
  ANDROID_PACKAGE: z.string().optional(),
  ANDROID_CERT_SHA256: list.optional(),
})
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
