import { extname, relative } from 'node:path'
import { pipeline } from 'node:stream/promises'
import type { Request, Response } from 'express'
import { ApiError, notFound } from './errors'
import { askStore, type FileLocation, type SignedRequest, StoreDown } from './locations'
import type { Settings } from './settings'

/** Answers with a file that the caller has authorised, with Range. */
export type SendFile = (
  req: Request,
  res: Response,
  file: FileLocation,
  headers?: Record<string, string>
) => Promise<void>

const ASKED = ['range', 'if-range', 'if-none-match']
const ANSWERED = ['content-length', 'content-range', 'accept-ranges', 'etag']

async function relay(
  req: Request,
  res: Response,
  file: SignedRequest,
  headers: object
): Promise<void> {
  for (const name of ASKED) if (req.get(name)) file.headers[name] = req.get(name) ?? ''
  const answer = await askStore(file)
  const { statusCode = 0 } = answer
  if (![200, 206, 304].includes(statusCode)) {
    answer.resume()
    if (statusCode === 404) throw notFound()
    if (statusCode === 416)
      throw new ApiError(416, 'bad_request', 'That range is outside the file.')
    throw new StoreDown(`The media store answered ${statusCode}.`)
  }
  res.status(statusCode).type(extname(file.url)).set(headers)
  for (const name of ANSWERED)
    if (answer.headers[name]) res.set(name, answer.headers[name])
  // A viewer who leaves, or a store that stops, ends both streams. Nothing is left to say.
  await pipeline(answer, res).catch(() => {})
}

/** Tells the proxy in front where the bytes are. It strips these headers. */
function delegate(res: Response, file: FileLocation, dataDir: string): void {
  if ('path' in file)
    res
      .type(extname(file.path))
      .set('X-Accel-Redirect', `/disk/${relative(dataDir, file.path)}`)
  else {
    res
      .set('X-Store-Host', new URL(file.url).host)
      .type(extname(file.url))
      .set('X-Accel-Redirect', `/s3${new URL(file.url).pathname}`)
    for (const [name, value] of Object.entries(file.headers))
      res.set(`X-Store-${name}`, value)
  }
  res.end()
}

export function fileSender({ DATA_DIR, PROXY_SENDS_MEDIA }: Settings): SendFile {
  return async (req, res, file, headers = {}) => {
    if (PROXY_SENDS_MEDIA) delegate(res.set(headers), file, DATA_DIR)
    else if ('path' in file) res.sendFile(file.path, { headers, dotfiles: 'allow' })
    else await relay(req, res, file, headers)
  }
}
