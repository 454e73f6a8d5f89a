import { parseLink } from '@moments/core'
import { RETURN_URL, receiveAnswer } from '@/lib/auth/visitIssuer'

/** Sees each address that the system opens the app with, before the router does. */
export function redirectSystemPath({ path: url }: { path: string }): string {
  if (url.startsWith(RETURN_URL)) return receiveAnswer(url)
  return parseLink(url.replace(/^https?:\/\/[^/]+|^\w+:\/(?=\/)/, ''))?.path ?? url
}
