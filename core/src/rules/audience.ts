export const AUDIENCES = ['everyone', 'friends'] as const
export type Audience = (typeof AUDIENCES)[number]

export function defaultAudience(posterIsAdult: boolean): Audience {
  return posterIsAdult ? 'everyone' : 'friends'
}

/** A story is a copy that never expires, so fewer people may make one than may see the moment. */
export function canSendToStory(audience: Audience, relationToOwner: string): boolean {
  return (
    relationToOwner === 'self' ||
    (relationToOwner === 'friends' && audience === 'everyone')
  )
}
