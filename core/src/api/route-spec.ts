import type * as z from 'zod'

export type RouteSpec = {
  summary: string
  /** Open without a token. */
  public?: true
  query?: z.ZodType
  body?: z.ZodType
  /** Text fields of a multipart body, which come before its file, `media`. */
  form?: z.ZodType
  /** A JSON reply. A route with neither this nor `raw` answers 204. */
  reply?: z.ZodType
  raw?: 'file' | 'zip' | 'redirect'
}

export type RouteTable = Record<
  `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`,
  RouteSpec
>
