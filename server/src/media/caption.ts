import type { PictureSize } from '@moments/core'
import escapeMarkup from 'escape-html'
import sharp from 'sharp'

/** Text for the top of a picture and for its foot. Either may be empty. */
export type Lettering = { caption: string; signature: string }

/** A clear picture of this size, with the text on a dark plate near one edge. */
async function layer(
  text: string,
  { width, height }: PictureSize,
  edge: 'top' | 'bottom',
  fontShare: number
): Promise<Buffer> {
  const fontSize = Math.max(2, Math.round(Math.min(width, height) * fontShare))
  const letters = await sharp({
    text: {
      text: `<span foreground="white">${escapeMarkup(text)}</span>`,
      font: `sans bold ${fontSize}`,
      width: Math.ceil(width * 0.8),
      align: 'centre',
      wrap: 'word-char',
      rgba: true,
    },
  })
    .png()
    .toBuffer({ resolveWithObject: true })
  const plate = {
    width: letters.info.width + fontSize,
    height: letters.info.height + fontSize,
  }
  const label = await sharp({ create: { ...plate, channels: 4, background: '#0009' } })
    .composite([{ input: letters.data }])
    .png()
    .toBuffer()
  const margin = Math.floor(height / 12)
  return sharp(label)
    .resize(width, height - margin, {
      fit: 'contain',
      position: edge,
      withoutEnlargement: true,
      background: '#0000',
    })
    .extend({ [edge]: margin, background: '#0000' })
    .png()
    .toBuffer()
}

/** Pango lays the text out, so emoji and right-to-left scripts work and ffmpeg never sees it. */
export async function drawLettering(
  { caption, signature }: Lettering,
  size: PictureSize
): Promise<Buffer> {
  const layers = await Promise.all([
    ...(caption ? [layer(caption, size, 'top', 1 / 20)] : []),
    ...(signature ? [layer(signature, size, 'bottom', 1 / 28)] : []),
  ])
  return sharp({ create: { ...size, channels: 4, background: '#0000' } })
    .composite(layers.map((input) => ({ input })))
    .png()
    .toBuffer()
}
