import {
  acquaintance,
  errorReply,
  moment,
  person,
  type RouteSpec,
  routes,
  user,
} from '@moments/core'
import * as z from 'zod'
import { version } from '../package.json'

const NAMED = {
  Moment: moment,
  Person: person,
  Acquaintance: acquaintance,
  User: user,
  Error: errorReply,
}

type Schema = z.core.JSONSchema.BaseSchema

/** Named schemas become references, but for the one that is being defined. */
function describe(schema: z.ZodType, io: 'input' | 'output', defining?: string): Schema {
  const { $schema: _dialect, ...described } = z.toJSONSchema(schema, {
    io,
    override({ zodSchema, jsonSchema }) {
      // Replies may gain fields, and a format says all that its pattern does.
      delete jsonSchema.additionalProperties
      if (jsonSchema.format) delete jsonSchema.pattern
      if (jsonSchema.maximum === Number.MAX_SAFE_INTEGER)
        Object.assign(jsonSchema, { minimum: undefined, maximum: undefined })
      const name = Object.entries(NAMED).find(
        ([, named]) => named === (zodSchema as unknown)
      )?.[0]
      if (!name || defining === name) return
      for (const key of Object.keys(jsonSchema)) delete jsonSchema[key]
      jsonSchema.$ref = `#/components/schemas/${name}`
    },
  })
  return described
}

const json = (schema: z.ZodType, io: 'input' | 'output'): object => ({
  'application/json': { schema: describe(schema, io) },
})

function multipart(form: z.ZodType): object {
  const { properties, required = [] } = describe(form, 'input')
  const media = { type: 'string', contentMediaType: 'application/octet-stream' }
  const schema = {
    type: 'object',
    properties: { ...properties, media },
    required: [...required, 'media'],
  }
  return { 'multipart/form-data': { schema } }
}

function success({ reply, raw }: RouteSpec): object {
  if (reply) return { 200: { description: 'OK', content: json(reply, 'output') } }
  if (raw === 'file')
    return {
      '2XX': {
        description: 'The file, or a range of it',
        content: { 'image/jpeg': {}, 'image/avif': {}, 'video/mp4': {} },
      },
    }
  if (raw === 'zip')
    return { 200: { description: 'A zip', content: { 'application/zip': {} } } }
  return raw ? { 302: { description: 'Redirect' } } : { 204: { description: 'Done' } }
}

function operation(path: string, spec: RouteSpec): object {
  const query = describe(spec.query ?? z.object({}), 'input')
  const content = spec.body ? json(spec.body, 'input') : spec.form && multipart(spec.form)
  return {
    summary: spec.summary,
    security: spec.public && [],
    parameters: [
      ...[...path.matchAll(/:(\w+)/g)].map(([, name]) => ({
        name,
        in: 'path',
        required: true,
        schema: { type: 'string' },
      })),
      ...Object.entries(query.properties ?? {}).map(([name, schema]) => ({
        name,
        in: 'query',
        required: query.required?.includes(name),
        schema,
      })),
    ],
    requestBody: content && { required: true, content },
    responses: { ...success(spec), default: { $ref: '#/components/responses/Error' } },
  }
}

export function openApi(): object {
  const paths: Record<string, object> = {}
  for (const [name, spec] of Object.entries<RouteSpec>(routes)) {
    const [method = '', path = ''] = name.split(' ')
    const template = path.replace(/:(\w+)/g, '{$1}')
    paths[template] = {
      ...paths[template],
      [method.toLowerCase()]: operation(path, spec),
    }
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Moments', version },
    servers: [{ url: '/api' }],
    security: [{ token: [] }],
    paths,
    components: {
      securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      responses: {
        Error: { description: 'A refusal', content: json(errorReply, 'output') },
      },
      schemas: Object.fromEntries(
        Object.entries(NAMED).map(([name, schema]) => [
          name,
          describe(schema, 'output', name),
        ])
      ),
    },
  }
}
