import { readFileSync } from 'node:fs'
import { buffer } from 'node:stream/consumers'
import type { Request, Response } from 'express'
import { LRUCache } from 'lru-cache'
import type { Logger } from 'pino'
import { MediaGone } from '../../media/faults'
import { CARD } from '../../media/keys'
import { findMoment, NO_VIEWER } from '../../records/moments/read'
import { ensureStored, type MakerNeeds, makeStored } from './on-demand'

/** Some 700 cards. Feeds show the newest moments, so most requests are for a few. */
const CARD_CACHE_BYTES = 64 * 1024 * 1024

export const ensureCard = (needs: MakerNeeds, id: string): Promise<void> =>
  ensureStored(needs, CARD, { type: 'card', id })

async function readCard({ store }: MakerNeeds, id: string): Promise<Buffer> {
  const file = await store.locate(id, CARD)
  // A file this small is read in less time than four trips through the thread pool take.
  return 'path' in file ? readFileSync(file.path) : buffer(await store.read(id, CARD))
}

/** A card's bytes never change, and access is decided before this is asked. */
const recentCards = new LRUCache<string, Buffer>({
  maxSize: CARD_CACHE_BYTES,
  sizeCalculation: (card) => card.length,
})

async function loadCard(needs: MakerNeeds, id: string): Promise<Buffer> {
  const card = await readCard(needs, id).catch(async () => {
    await ensureCard(needs, id)
    return readCard(needs, id)
  })
  recentCards.set(id, card)
  return card
}

/** The busiest request of all, so it is answered in one write, from memory where it can be. */
export async function sendCard(
  needs: MakerNeeds,
  id: string,
  { req, res }: { req: Request; res: Response },
  headers: Record<string, string>
): Promise<void> {
  const card = recentCards.get(id) ?? (await loadCard(needs, id))
  const ETag = `"${id}"`
  if (req.headers['if-none-match'] === ETag)
    res.writeHead(304, { ETag, ...headers }).end()
  else
    res
      .writeHead(200, {
        ETag,
        'Accept-Ranges': 'bytes',
        'Content-Type': 'image/avif',
        'Content-Length': card.length,
        ...headers,
      })
      .end(card)
}

/** Makes a photo's card once the photo is live, so that publishing does not wait for it. */
export function prepareCards(needs: MakerNeeds & { log: Logger }): void {
  needs.events.on('moment.changed', ({ id, change }) => {
    if (change !== 'approved' || findMoment(needs.db, NO_VIEWER, id)?.kind !== 'photo')
      return
    makeStored(needs, CARD, { type: 'card', id }).catch((err) => {
      if (!(err instanceof MediaGone)) needs.log.warn({ err }, 'could not prepare a card')
    })
  })
}
