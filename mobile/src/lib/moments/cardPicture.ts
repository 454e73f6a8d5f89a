import type { Moment } from '@moments/core'

/** The picture that a moment's card shows. */
export function cardPictureOf({
  kind,
  cardKey,
  mediaKey,
  thumbKey,
}: Moment): string | null {
  return kind === 'photo' ? (cardKey ?? mediaKey) : thumbKey
}
