import { brotliCompressSync, constants, gzipSync } from 'node:zlib'
import type { Request, Response } from 'express'

/** Anything shorter fits in one packet as it is. */
const WORTH_COMPRESSING = 1200

// On this thread: for a page of JSON, a trip to the thread pool costs more than the work.
const COMPRESSORS = {
  br: (json: string): Buffer =>
    brotliCompressSync(json, {
      params: { [constants.BROTLI_PARAM_QUALITY]: 5, [constants.BROTLI_PARAM_LGWIN]: 15 },
    }),
  gzip: (json: string): Buffer => gzipSync(json),
}

export function sendJson(req: Request, res: Response, json: string): void {
  res.setHeader('Content-Type', 'application/json; charset=utf-8')
  const offered = json.length > WORTH_COMPRESSING && req.acceptsEncodings()
  const coding =
    offered && (['br', 'gzip'] as const).find((name) => offered.includes(name))
  if (coding) res.setHeader('Content-Encoding', coding).end(COMPRESSORS[coding](json))
  else res.end(json)
}
