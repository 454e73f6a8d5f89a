import { createWriteStream } from 'node:fs'
import { stat } from 'node:fs/promises'
import { join } from 'node:path'
import { finished, pipeline } from 'node:stream/promises'
import { MAX_FILE, MINUTE } from '@moments/core'
import busboy, { type Busboy } from 'busboy'
import type { Request } from 'express'
import { ApiError, invalid } from '../../base/errors'
import { FileFault } from '../../media/faults'
import { SOURCE } from '../../media/keys'

const FORM_LIMITS = { fields: 40, fieldSize: 16 * 1024, files: 1 }
const FORM_BYTES = FORM_LIMITS.fields * FORM_LIMITS.fieldSize

const malformed = (): ApiError =>
  invalid('media', 'Send a complete multipart form that ends with one file, "media".')

function sizeFault(bytes: number, kind: string | null): FileFault | undefined {
  if (kind === 'photo' && bytes > MAX_FILE.photo.bytes)
    return new FileFault('photo_too_large')
  return bytes > MAX_FILE.peek.bytes ? new FileFault('video_too_large') : undefined
}

function formParser(req: Request): Busboy {
  try {
    return busboy({ headers: req.headers, limits: FORM_LIMITS })
  } catch {
    throw malformed()
  }
}

/** Streams an upload's file into a folder as its source, and gives the form's text fields. */
export async function receiveUpload(
  req: Request,
  folder: string,
  fixedKind?: 'photo'
): Promise<URLSearchParams> {
  const fields = new URLSearchParams()
  const kind = (): string | null => fixedKind ?? fields.get('kind')
  const source = join(folder, SOURCE)
  const form = formParser(req)
  let saved: Promise<void> | undefined

  req.setTimeout(MINUTE)
  try {
    await new Promise((resolve, reject) => {
      const refuseOver = (bytes: number): void => {
        const fault = sizeFault(bytes, kind())
        if (fault) reject(fault)
      }
      form.on('field', (name, value, { valueTruncated }) => {
        if (valueTruncated)
          reject(new ApiError(413, 'too_large', 'A text field is over 16 kB.'))
        else if (value) fields.append(name, value)
      })
      form.on('file', (name, file) => {
        if (name !== 'media') reject(malformed())
        refuseOver(Number(req.headers['content-length']) - FORM_BYTES)
        const disk = createWriteStream(source)
        saved = pipeline(file, disk).catch((error) =>
          reject(error.syscall ? error : malformed())
        )
        file.on('data', () => refuseOver(disk.bytesWritten))
      })
      for (const event of ['error', 'filesLimit', 'fieldsLimit'])
        form.on(event, () => reject(malformed()))
      form.on('close', () => (saved ? saved.then(resolve) : reject(malformed())))
      finished(req).catch(() => reject(malformed()))
      req.pipe(form)
    })
  } finally {
    // The rest of a refused upload is read and dropped, so that its sender gets the answer.
    req.unpipe(form).resume()
    req.setTimeout(0)
    form.destroy()
    await saved
  }

  const { size } = await stat(source)
  const fault = size === 0 ? new FileFault('empty_file') : sizeFault(size, kind())
  if (fault) throw fault
  return fields
}
