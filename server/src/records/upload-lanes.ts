/** A picture never waits behind a video, nor a new peek behind the rest of a live one. */
export const LANES = ['pictures', 'openings', 'rests'] as const
export type Lane = (typeof LANES)[number]
/** How many jobs of each lane can run at once. */
export type Slots = Record<Lane, number>

/** What one machine takes on. Two is the least that lets one account pass another's backlog. */
export function slotsFor(cores: number): Slots {
  const videos = Math.max(2, Math.floor(cores / 2))
  return { pictures: Math.max(2, cores - 1), openings: videos, rests: videos }
}
