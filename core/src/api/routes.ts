import type * as z from 'zod'
import { accountApi } from './accounts'
import { fileApi } from './files'
import { memoryApi } from './memories'
import { momentApi } from './moments'
import { noticeApi } from './notices'
import { peopleApi } from './people'
import { safetyApi } from './safety'
import { serviceApi } from './service'
import { uploadApi } from './uploads'

/** Every route under /api: the server mounts it, the app calls it, OpenAPI describes it. */
export const routes = {
  // Routes are matched in order, so the busiest come first.
  ...fileApi,
  ...momentApi,
  ...memoryApi,
  ...uploadApi,
  ...noticeApi,
  ...accountApi,
  ...peopleApi,
  ...safetyApi,
  ...serviceApi,
}

export type RouteName = keyof typeof routes

type Part<Name extends RouteName, Key extends string> =
  (typeof routes)[Name] extends Record<Key, infer Schema extends z.ZodType>
    ? z.output<Schema>
    : undefined

export type QueryOf<Name extends RouteName> = Part<Name, 'query'>
export type BodyOf<Name extends RouteName> = Part<Name, 'body'>
export type ReplyOf<Name extends RouteName> = Part<Name, 'reply'>
