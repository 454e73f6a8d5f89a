import { momentPath } from '@moments/core'
import { useMe } from './useAccount'

/** Gives the function that makes a moment's link. The invite link carries the public address. */
export function useMomentLink(id: string): () => string {
  const me = useMe()
  return () => new URL(me?.inviteUrl ?? '').origin + momentPath(id)
}
