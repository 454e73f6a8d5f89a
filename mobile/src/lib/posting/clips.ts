// Only ever loaded with `import()`: mediabunny is large.
import {
  Conversion,
  CustomSource,
  EncodedPacketSink,
  Input,
  type InputFormat,
  MATROSKA,
  MkvOutputFormat,
  MovOutputFormat,
  MP4,
  Mp4OutputFormat,
  Output,
  type OutputFormat,
  QTFF,
  StreamTarget,
  type StreamTargetChunk,
  WEBM,
} from 'mediabunny'
import type { Bytes, Size, Trim, WriteAt } from './captured'

const WRITE_BYTES = 4 * 1024 * 1024

async function withInput<Result>(
  { size, read }: Bytes,
  work: (input: Input) => Promise<Result>
): Promise<Result> {
  const input = new Input({
    formats: [MP4, QTFF, MATROSKA, WEBM],
    source: new CustomSource({
      getSize: () => size,
      read,
      prefetchProfile: 'fileSystem',
    }),
  })
  return work(input).finally(() => input.dispose())
}

/** Read from the container, so it needs no decoder for the clip. */
export function measureClip(file: Bytes): Promise<Size & { seconds: number }> {
  return withInput(file, async (input) => {
    const picture = await input.getPrimaryVideoTrack()
    if (!picture) throw new Error('The clip has no picture.')
    return {
      width: await picture.getDisplayWidth(),
      height: await picture.getDisplayHeight(),
      seconds: await input.computeDuration(),
    }
  })
}

/** The same kind of container can hold whatever codecs the clip has. */
function formatLike(format: InputFormat): OutputFormat {
  if (format === QTFF) return new MovOutputFormat({ fastStart: false })
  return format === MP4
    ? new Mp4OutputFormat({ fastStart: false })
    : new MkvOutputFormat()
}

/**
 * Copies a part of a clip, from the key frame before it, with no re-encoding and no metadata.
 * Gives the place of that part in the copy, where the server makes the exact cut.
 */
export function cutClip(
  file: Bytes,
  { startSec, endSec }: Trim,
  write: WriteAt,
  signal: AbortSignal
): Promise<Trim> {
  return withInput(file, async (input) => {
    const picture = await input.getPrimaryVideoTrack()
    const keyFrame =
      picture &&
      (await new EncodedPacketSink(picture).getKeyPacket(startSec, {
        verifyKeyPackets: true,
      }))
    const start = Math.max(0, keyFrame?.timestamp ?? 0)
    const writable = new WritableStream<StreamTargetChunk>({
      async write({ data, position }) {
        write(data, position)
        // A phone reads and writes without waiting, which would freeze the app until the end.
        await new Promise((resolve) => setTimeout(resolve))
      },
    })
    const conversion = await Conversion.init({
      input,
      output: new Output({
        format: formatLike(await input.getFormat()),
        target: new StreamTarget(writable, { chunked: true, chunkSize: WRITE_BYTES }),
      }),
      tracks: 'primary',
      copy: { mode: 'forced' },
      tags: {},
      trim: { start, end: endSec },
      showWarnings: false,
    })
    if (conversion.discardedTracks.some(({ reason }) => reason !== 'discarded_by_user'))
      throw new Error('A track cannot be copied.')
    signal.addEventListener('abort', () => void conversion.cancel())
    await conversion.execute()
    return { startSec: startSec - start, endSec: endSec - start }
  })
}
