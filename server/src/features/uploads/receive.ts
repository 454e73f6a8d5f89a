import { open } from 'node:fs/promises'
import { basename, join } from 'node:path'
import type { Readable } from 'node:stream'
import { finished } from 'node:stream/promises'
import { MAX_FILE } from '@moments/core'
import busboy, { type Busboy } from 'busboy'
import type { Request } from 'express'
import { requireRoomFor } from '../../base/disk-space'
import { ApiError, invalid } from '../../base/errors'
import { FileFault } from '../../media/faults'
import { SOURCE } from '../../media/keys'
import { chargeAllowance, requireAllowance } from '../../records/upload-allowance'
import { type Intake, writeBytes } from './incoming'

const FORM_LIMITS = { fields: 40, fieldSize: 16 * 1024, files: 1 }
const FORM_BYTES = FORM_LIMITS.fields * FORM_LIMITS.fieldSize

export type Form = { fields: URLSearchParams; fileBytes?: number }
/** Takes a form's file, given the fields that came before it, and gives its length. */
type FileTaker = (file: Readable, fields: URLSearchParams) => Promise<number>

export const malformed = (): ApiError =>
  invalid('media', 'Send a complete multipart form that ends with one file, "media".')

function refuseOversize(bytes: number, kind?: string | null): void {
  if (kind === 'photo' && bytes > MAX_FILE.photo.bytes)
    throw new FileFault('photo_too_large')
  if (bytes > MAX_FILE.peek.bytes) throw new FileFault('video_too_large')
}

/** For the length of a whole file. */
export function refuseSize(bytes: number, kind?: string | null): void {
  if (bytes === 0) throw new FileFault('empty_file')
  refuseOversize(bytes, kind)
}

function formParser(req: Request): Busboy {
  try {
    return busboy({ headers: req.headers, limits: FORM_LIMITS })
  } catch {
    throw malformed()
  }
}

/** Without `takeFile`, the file is read and dropped. */
export async function readForm(req: Request, takeFile?: FileTaker): Promise<Form> {
  const fields = new URLSearchParams()
  const form = formParser(req)
  let taken: Promise<number> | undefined
  try {
    await new Promise((resolve, reject) => {
      form.on('field', (name, value, { valueTruncated }) => {
        if (valueTruncated)
          reject(new ApiError(413, 'too_large', 'A text field is over 16 kB.'))
        else if (value) fields.append(name, value)
      })
      form.on('file', (name, file) => {
        // The form reports a file that is cut off.
        file.on('error', () => {})
        if (name !== 'media') return reject(malformed())
        if (!takeFile) return void file.resume()
        taken = takeFile(file, fields)
        taken.catch(reject)
      })
      for (const event of ['error', 'filesLimit', 'fieldsLimit'])
        form.on(event, () => reject(malformed()))
      form.on('close', resolve)
      finished(req).catch(() => reject(malformed()))
      req.pipe(form)
    })
    return { fields, fileBytes: await taken }
  } finally {
    // The rest of a refused upload is read and dropped, so that its sender gets the answer.
    req.unpipe(form).resume()
    form.destroy()
    await Promise.allSettled([taken])
  }
}

/** Reads a form, and streams its file, if it has one, into a folder as the source. */
export function receiveForm(
  needs: Intake,
  req: Request,
  { owner, folder, kind }: { owner: number; folder: string; kind?: 'photo' }
): Promise<Form> {
  return readForm(req, async (bytes, fields) => {
    const upload = { id: basename(folder), owner }
    const refuseOver = (length: number): void =>
      refuseOversize(length, kind ?? fields.get('kind'))
    const charge = (length: number): void => {
      refuseOver(length)
      chargeAllowance(needs, { ...upload, bytes: length })
    }
    const atLeast = Math.max(1, Number(req.get('Content-Length') ?? 0) - FORM_BYTES)
    refuseOver(atLeast)
    requireAllowance(needs, { ...upload, bytes: atLeast })
    requireRoomFor(needs.settings, atLeast)

    const file = await open(join(folder, SOURCE), 'wx')
    const length = await writeBytes(needs, bytes, file, { onFlush: charge }).finally(() =>
      file.close()
    )
    await needs.db.grouped(() => charge(length))
    return length
  })
}
