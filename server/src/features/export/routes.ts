import { extname } from 'node:path'
import { Readable } from 'node:stream'
import { finished, pipeline } from 'node:stream/promises'
import { EXPORT_FILE } from '@moments/core'
import { ZipFile } from 'yazl'
import { iso } from '../../base/clock'
import type { Limits } from '../../base/limits'
import type { Handlers } from '../../base/router'
import { MediaGone } from '../../media/faults'
import { AVATAR, splitKey, WHOLE } from '../../media/keys'
import type { MediaStore } from '../../media/store/store'
import { ownAccount } from '../../records/users'
import { dataJson, type ExportNeeds, ownMoments } from './contents'

type Needs = ExportNeeds & { store: MediaStore; limits: Limits }

/** Opens each file only when the last has been sent, so a slow reader holds one, and no memory. */
async function fill(
  needs: Needs,
  user: number,
  zip: ZipFile,
  left: AbortSignal
): Promise<void> {
  const { db, clock, store } = needs

  async function add(path: string, content: Readable, time: number): Promise<void> {
    zip.addReadStream(content, path, {
      mtime: new Date(time),
      compress: path.endsWith('.json'),
    })
    await finished(content, { signal: left }).finally(() => content.destroy())
  }
  /** Gives false for media that is not there: deleted meanwhile, refused, or still being encoded. */
  async function addMedia(
    path: string,
    id: string,
    name: string,
    time: number
  ): Promise<boolean> {
    const content = await store.read(id, name).catch((error: unknown) => {
      if (!(error instanceof MediaGone)) throw error
    })
    if (content) await add(path, content, time)
    return Boolean(content)
  }

  const { avatarKey } = ownAccount(needs, user)
  if (avatarKey) await addMedia(AVATAR, splitKey(avatarKey).id, AVATAR, clock())
  const files = new Map<string, string>()
  for await (const { id, kind, createdAt } of ownMoments(db, user)) {
    const path = `moments/${iso(createdAt).slice(0, 10)}_${id}${extname(WHOLE[kind])}`
    if (await addMedia(path, id, WHOLE[kind], createdAt)) files.set(id, path)
  }
  const json = Readable.from(dataJson(needs, user, files), { objectMode: false })
  await add('data.json', json, clock())
  zip.end()
}

export const exportRoutes = {
  'GET /me/export': async (needs, { viewer, res }) => {
    await needs.limits.spend('exports', viewer.pk)
    const zip = new ZipFile()
    const left = new AbortController()
    res.attachment(EXPORT_FILE).on('close', () => left.abort())
    try {
      await Promise.all([
        pipeline(zip.outputStream, res),
        fill(needs, viewer.pk, zip, left.signal),
      ])
    } catch (error) {
      if (left.signal.aborted) return
      // A cut connection tells the reader that the zip is not whole.
      res.destroy()
      throw error
    }
  },
} satisfies Handlers<Needs>
