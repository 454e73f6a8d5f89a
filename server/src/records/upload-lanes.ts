/** Quick work never waits behind slow: a JPEG behind a HEIC, or a new peek behind a live one's rest. */
export const LANES = ['pictures', 'heavyPictures', 'openings', 'rests'] as const
export type Lane = (typeof LANES)[number]
/** How many jobs of each lane can run at once. */
export type Slots = Record<Lane, number>

/** What one machine takes on. Two is the least that lets one account pass another's backlog. */
export function slotsFor(cores: number): Slots {
  const slow = Math.max(2, Math.floor(cores / 2))
  return {
    pictures: Math.max(2, cores - 1),
    heavyPictures: slow,
    openings: slow,
    rests: slow,
  }
}
