import escapeMarkup from 'escape-html'
import sharp from 'sharp'

/** Pango lays the text out, so emoji and right-to-left scripts work and ffmpeg never sees it. */
export async function drawCaption(
  caption: string,
  width: number,
  height: number,
  target: string
): Promise<void> {
  const unit = Math.max(1, Math.round(Math.min(width, height) / 40))
  const text = `<span foreground="white">${escapeMarkup(caption)}</span>`
  const letters = await sharp({
    text: {
      text,
      font: `sans bold ${unit * 2}`,
      width: Math.ceil(width * 0.8),
      align: 'centre',
      wrap: 'word-char',
      rgba: true,
    },
  })
    .png()
    .toBuffer({ resolveWithObject: true })
  const plate = {
    width: letters.info.width + unit * 2,
    height: letters.info.height + unit * 2,
  }
  const label = await sharp({ create: { ...plate, channels: 4, background: '#0009' } })
    .composite([{ input: letters.data }])
    .png()
    .toBuffer()
  const top = Math.floor(height / 12)
  await sharp(label)
    .resize(width, height - top, {
      fit: 'contain',
      position: 'top',
      withoutEnlargement: true,
      background: '#0000',
    })
    .extend({ top, background: '#0000' })
    .png()
    .toFile(target)
}
