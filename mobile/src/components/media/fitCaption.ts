/** A peek's buttons lie in a strip along its top, and its timeline in one along its foot. */
export const HEADER_HEIGHT = 50
export const FOOTER_HEIGHT = 72

export const MENTION_ROW = 44
export const MENTION_GAP = 6
/** The room kept for the button that lists the mentions which do not fit. */
const MORE_WIDTH = 56
const MOST_ROWS = 3
/** Long text is set smaller than its room allows, to leave the peek in sight. */
const SIZES = [
  { size: 18, mostLines: 2 },
  { size: 16, mostLines: 3 },
  { size: 14, mostLines: 6 },
]
const SMALLEST = 12
const PADDING = { across: 24, down: 10 }
/** Bold Inter's mean width, and that of emoji, East Asian letters, m and w, in ems. */
const [LETTER, WIDE_LETTER] = [0.6, 1.1]

export type Room = { width: number; height: number; fontScale: number }

export type CaptionFit = {
  size: number
  /** Text that needs more lines than this is cut short. */
  lines: number
  /** The text may have been cut short. */
  tight: boolean
  /** How many mentions each row names. The rest go behind a button. */
  rows: number[]
  /** There is no height for a row, so that button stands beside the text. */
  beside: boolean
}

export const lineHeightOf = (size: number): number => Math.round(size * 1.3)

const emsOf = (text: string): number =>
  [...text].reduce(
    (sum, char) => sum + (/[mwMW@\u2600-\u{10ffff}]/u.test(char) ? WIDE_LETTER : LETTER),
    0
  )

function packRows(handles: string[], count: number, room: Room): number[] {
  const widths = handles.map(
    (handle) => emsOf(`@${handle}`) * 14 * room.fontScale + 20 + MENTION_GAP
  )
  const rows: number[] = []
  while (rows.length < count && widths.length > 0) {
    const allFit = widths.reduce((sum, width) => sum + width) <= room.width
    let free = room.width - (rows.length === count - 1 && !allFit ? MORE_WIDTH : 0)
    const overflowing = widths.findIndex((width) => {
      free -= width
      return free < 0
    })
    const named = overflowing < 0 ? widths.length : Math.max(1, overflowing)
    rows.push(widths.splice(0, named).length)
  }
  return rows
}

/** The largest text that fits a room, and then as many mentions as fit under it. */
export function fitCaption(text: string, handles: string[], room: Room): CaptionFit {
  const beside = text !== '' && handles.length > 0 && room.height < 2.5 * MENTION_ROW
  const width = room.width - PADDING.across - (beside ? MORE_WIDTH : 0)
  const height =
    room.height - PADDING.down - (handles.length && !beside ? MENTION_ROW : 0)
  const lineHeight = (size: number): number => lineHeightOf(size) * room.fontScale
  const needed = (size: number): number =>
    text
      .split('\n')
      .reduce(
        (sum, line) =>
          sum + Math.max(1, Math.ceil((emsOf(line) * size * room.fontScale) / width)),
        0
      )
  const fitting = (size: number): number =>
    Math.max(1, Math.floor(height / lineHeight(size)))

  const size =
    SIZES.find(
      (each) => needed(each.size) <= Math.min(each.mostLines, fitting(each.size))
    )?.size ?? SMALLEST
  // Words wrap unevenly, so the text is allowed a line more than its letters fill.
  const lines = Math.min(fitting(size), needed(size) + 1)
  const used = text ? lines * lineHeight(size) + PADDING.down : 0
  const count = Math.min(
    MOST_ROWS,
    Math.max(1, Math.floor((room.height - used) / MENTION_ROW))
  )
  return {
    size,
    lines,
    tight: needed(size) >= lines,
    rows: beside ? [] : packRows(handles, count, room),
    beside,
  }
}
