import { ffmpegOutput } from './clips'

type Part = Buffer | string | number[]

const u16 = (value: number): number[] => [(value >> 8) & 255, value & 255]
const u32 = (value: number): number[] => [...u16(value >>> 16), ...u16(value)]

function box(type: string, ...parts: Part[]): Buffer {
  const body = Buffer.concat(parts.map((part) => Buffer.from(part as Buffer)))
  return Buffer.concat([Buffer.from(u32(body.length + 8)), Buffer.from(type), body])
}

function boxAt(file: Buffer, typeAt: number): Buffer {
  return file.subarray(typeAt - 4, typeAt - 4 + file.readUInt32BE(typeAt - 4))
}

/** A picture as a HEIC: ffmpeg's HEVC frame in the least that HEIF needs around it. */
export async function asHeic(
  jpeg: Buffer,
  width: number,
  height: number
): Promise<Buffer> {
  const mp4 = await ffmpegOutput(
    `-i - -vf scale=${width}:${height} -pix_fmt yuv420p -c:v libx265 -preset superfast -crf 18 -tag:v hvc1 -x265-params log-level=none`,
    'mp4',
    jpeg
  )
  const frame = boxAt(mp4, mp4.indexOf('mdat'))
  const [plain, item] = [u32(0), u16(1)]
  const header = (frameAt: number): Buffer =>
    Buffer.concat([
      box('ftyp', 'heic', u32(0), 'mif1heic'),
      box(
        'meta',
        plain,
        box('hdlr', plain, u32(0), 'pict', Buffer.alloc(13)),
        box('pitm', plain, item),
        box(
          'iloc',
          plain,
          [0x44, 0],
          u16(1),
          item,
          u16(0),
          u16(1),
          u32(frameAt),
          u32(frame.length - 8)
        ),
        box('iinf', plain, u16(1), box('infe', [2, 0, 0, 0], item, u16(0), 'hvc1\0')),
        box(
          'iprp',
          box(
            'ipco',
            boxAt(mp4, mp4.lastIndexOf('hvcC')),
            box('ispe', plain, u32(width), u32(height))
          ),
          box('ipma', plain, u32(1), item, [2, 0x81, 2])
        )
      ),
    ])
  return Buffer.concat([header(header(0).length + 8), frame])
}
