import { createHash } from 'node:crypto'
import { createReadStream } from 'node:fs'
import { rm, stat } from 'node:fs/promises'
import type { IncomingMessage } from 'node:http'
import { basename } from 'node:path'
import type { Readable } from 'node:stream'
import { text } from 'node:stream/consumers'
import { AwsV4Signer } from 'aws4fetch'
import { askStore, type SignedRequest, StoreDown } from '../../base/locations'
import type { Settings } from '../../base/settings'
import { MediaGone } from '../faults'
import type { MediaStorage } from './storage'

export type Bucket = {
  /** The bucket's own address, with no closing slash. */
  url: string
  region: string
  accessKeyId: string
  secretAccessKey: string
}

export async function sha256Of(stream: Readable): Promise<string> {
  const hash = createHash('sha256')
  for await (const chunk of stream) hash.update(chunk)
  return hash.digest('hex')
}

/** Objects named `media/<id>/<name>`. One PUT takes 5 GB, so no file needs parts. */
export class S3Storage implements MediaStorage {
  readonly #signingKeys = new Map<string, ArrayBuffer>()

  constructor(private readonly bucket: Bucket) {}

  async #sign(
    method: string,
    path: string,
    headers?: Record<string, string>
  ): Promise<SignedRequest> {
    const url = `${this.bucket.url}/${path}`
    const signer = new AwsV4Signer({
      ...this.bucket,
      service: 's3',
      cache: this.#signingKeys,
      url,
      method,
      headers,
    })
    const signed = await signer.sign()
    return { url: signed.url.href, method, headers: Object.fromEntries(signed.headers) }
  }

  async #send(request: SignedRequest, body?: Readable): Promise<IncomingMessage> {
    const response = await askStore(request, body)
    if (Number(response.statusCode) < 300) return response
    const code = (await text(response)).match(/<Code>(\w+)</)?.[1]
    // A missing bucket is a 404 too, and says nothing about the file.
    if (code === 'NoSuchKey') throw new MediaGone()
    throw new StoreDown(`The media store answered ${response.statusCode} ${code}.`)
  }

  /** An id has a handful of files, and a page of a listing has 1,000. */
  async list(id: string): Promise<string[]> {
    const request = await this.#sign('GET', `?list-type=2&prefix=media%2F${id}%2F`)
    const listing = await text(await this.#send(request))
    return [...listing.matchAll(/<Key>([^<]+)</g)].map(([, key = '']) => basename(key))
  }

  /** The store checks the bytes against their signed hash. */
  async upload(id: string, file: string): Promise<void> {
    const request = await this.#sign('PUT', `media/${id}/${basename(file)}`, {
      'content-length': String((await stat(file)).size),
      'x-amz-content-sha256': await sha256Of(createReadStream(file)),
    })
    await text(await this.#send(request, createReadStream(file)))
  }

  async put(id: string, files: string[]): Promise<void> {
    // Every upload has ended before a failure is reported, so none lands after a clean-up.
    const uploads = files.map((file) => this.upload(id, file).then(() => rm(file)))
    await Promise.allSettled(uploads)
    await Promise.all(uploads)
  }

  async read(id: string, name: string): Promise<Readable> {
    return this.#send(await this.locate(id, name))
  }

  async remove(id: string, name?: string): Promise<void> {
    for (const each of name ? [name] : await this.list(id))
      await text(await this.#send(await this.#sign('DELETE', `media/${id}/${each}`)))
  }

  locate(id: string, name: string): Promise<SignedRequest> {
    return this.#sign('GET', `media/${id}/${name}`)
  }
}

export function bucketOf(settings: Settings): Bucket | undefined {
  const { S3_URL: url, S3_REGION: region } = settings
  const {
    S3_ACCESS_KEY_ID: accessKeyId = '',
    S3_SECRET_ACCESS_KEY: secretAccessKey = '',
  } = settings
  return url ? { url, region, accessKeyId, secretAccessKey } : undefined
}
