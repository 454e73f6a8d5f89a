import { hash } from 'node:crypto'
import { join } from 'node:path'
import escapeMarkup from 'escape-html'
import sharp from 'sharp'
import type { Context } from '../context'
import { mentionedIn } from '../moments/present'
import type { MomentRecord } from '../moments/records'
import { WHOLE } from './keys'
import { overlayPeek } from './video'

function captionOf({ db }: Context, peek: MomentRecord): string {
  const mentions = mentionedIn(db, peek.owner, peek).map(({ handle }) => `@${handle}`)
  return `${peek.overlayText ?? ''}\n${mentions.join(' ')}`.trim()
}

/** The name follows the caption, so a key's bytes stay the same when a handle changes. */
export function captionedName(ctx: Context, peek: MomentRecord): string {
  const caption = peek.kind === 'peek' && captionOf(ctx, peek)
  return caption ? `saved${hash('sha256', caption).slice(0, 12)}.mp4` : WHOLE[peek.kind]
}

/** Pango lays the text out, so emoji and right-to-left scripts work and ffmpeg never sees it. */
async function drawCaption(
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

/** The whole peek with its text on it, for its owner to save. */
export function captionedFile(ctx: Context, peek: MomentRecord): Promise<string> {
  const { store } = ctx
  return store.derived.get(
    peek.id,
    captionedName(ctx, peek),
    ctx.clock(),
    (target, signal) =>
      store.inWorkspace(async (folder) => {
        const overlay = join(folder, 'caption.png')
        await ctx.limits.spend('saves', peek.owner)
        await drawCaption(
          captionOf(ctx, peek),
          peek.width as number,
          peek.height as number,
          overlay
        )
        await overlayPeek(store.path(peek.id, WHOLE.peek), overlay, target, signal)
      })
  )
}
