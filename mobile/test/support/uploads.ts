// The server's tus and draft routes, and the system's upload task, on top of the scripted server.
import { File } from 'expo-file-system'
import { me, photoBy } from './server'

export const network = {}

const json = (body, status = 200) => new Response(JSON.stringify(body), { status })
const tus = (status, headers) => new Response(null, { status, headers })

function answer(method, path, { headers, body }) {
  const { uploads, moments, claims } = network
  const id = path.split('/')[2]
  switch (`${method} ${path.split('/')[1]}`) {
    case 'POST uploads':
      uploads.push({ length: Number(headers['Upload-Length']), bytes: Buffer.alloc(0) })
      return tus(201, { Location: `/api/uploads/${uploads.length - 1}` })
    case 'HEAD uploads':
      return tus(network.headStatus ?? 200, {
        'Upload-Offset': uploads[id].bytes.length,
        'Upload-Length': uploads[id].length,
      })
    case 'DELETE uploads':
      uploads[id].deleted = true
      return tus(204)
    case 'POST moments': {
      const key = headers['Idempotency-Key']
      claims.push({ key, ...Object.fromEntries(body.entries()) })
      const { kind } = claims.at(-1)
      moments[key] ??= photoBy(me, { kind, status: 'pending', mediaKey: null })
      return json(moments[key])
    }
    case 'DELETE drafts':
      if (moments[id]) moments[id].status = 'deleted'
      return json({ state: 'discarded', moment: moments[id] ?? null })
    case 'GET drafts':
      return json({
        state: moments[id] ? 'posted' : 'unknown',
        moment: moments[id] ?? null,
      })
  }
}

/** As iOS's background session does, it waits for a network and never fails for want of one. */
async function systemUpload(url, { signal, sessionType = 'background', ...options }) {
  const [upload, bytes] = [network.uploads[url.split('/').pop()], this.bytesSync()]
  network.chunks.push({
    uri: this.uri,
    size: bytes.length,
    signal,
    sessionType,
    ...options,
  })
  await new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('Cancelled.')))
    if (network.up) network.gate.then(resolve)
  })
  const taken = network.cutAfter.shift()
  upload.bytes = Buffer.concat([upload.bytes, bytes.subarray(0, taken)])
  if (taken !== undefined) throw new Error('The connection was lost.')
  return { status: 204, body: '', headers: { 'upload-offset': `${upload.bytes.length}` } }
}

/** Call it after `launch`. */
export function serveUploads() {
  Object.assign(network, {
    up: true,
    losesReplies: false,
    headStatus: null,
    gate: Promise.resolve(),
    cutAfter: [],
    requests: [],
    uploads: [],
    chunks: [],
    claims: [],
    moments: {},
  })
  jest.spyOn(File.prototype, 'upload').mockImplementation(systemUpload)
  const scripted = globalThis.fetch
  globalThis.fetch = async (url, request) => {
    const path = new URL(url).pathname.replace('/api', '')
    if (!/^\/(uploads|drafts|moments$)/.test(path)) return scripted(url, request)
    network.requests.push(`${request.method} ${path}`)
    if (!network.up) throw new TypeError('Network request failed')
    const reply = answer(request.method, path, request)
    if (network.losesReplies && path === '/moments') {
      network.up = false
      throw new TypeError('Network request failed')
    }
    return reply
  }
}

/** Holds each chunk in the system's hands. Gives the function that lets them through. */
export function holdChunks() {
  let release = null
  network.gate = new Promise((resolve) => {
    release = resolve
  })
  return release
}
