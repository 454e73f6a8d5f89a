import { chmodSync, writeFileSync } from 'node:fs'
import { delimiter, join } from 'node:path'
import sharp from 'sharp'
import { ffmpegOutput } from '../dev/clips'
import { tempFolder } from './real-process'

/** A PATH on which `tool` first runs some shell, and then, unless that exits, the real one. */
export function pathWithWrapped(tool, shell) {
  const folder = tempFolder()
  const realPath = process.env.PATH
  writeFileSync(
    join(folder, tool),
    `#!/bin/sh\nPATH='${realPath}'\n${shell}\nexec ${tool} "$@"\n`
  )
  chmodSync(join(folder, tool), 0o755)
  return `${folder}${delimiter}${realPath}`
}

/** A clip of 30 frames a second, each of one colour. */
export function colouredClip(colours) {
  return ffmpegOutput(
    '-f rawvideo -pix_fmt rgb24 -s 1x1 -r 30 -i - -vf scale=64:64 -pix_fmt yuv420p -preset ultrafast -qp 1',
    'mp4',
    Buffer.from(colours.flat())
  )
}

/** The mean colour of each of a published clip's frames. */
export async function coloursOf(clip) {
  const pixels = await ffmpegOutput(
    '-i - -vf format=rgb24,scale=1:1:flags=area -f rawvideo',
    'raw',
    clip
  )
  return Array.from({ length: pixels.length / 3 }, (_, at) => [
    ...pixels.subarray(at * 3, at * 3 + 3),
  ])
}

export const isNear = (colour, wanted, margin = 10) =>
  wanted.every((level, channel) => Math.abs(colour[channel] - level) <= margin)

export const solid = (background, width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 4, background } })
