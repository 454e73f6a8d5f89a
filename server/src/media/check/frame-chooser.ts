import { randomInt } from 'node:crypto'
import { FRAME_SIDE } from './frame'

/** A frame's look is the mean colour of each cell of a grid this many cells wide. */
const GRID = 8
/** Each way, this many pixels stand for a cell. */
const POINTS_A_CELL = 6
/** A look this far from every checked one, in mean levels out of 255, is a new scene. */
const NEW_SCENE = 20
const MAX_SCENES_A_SECOND = 3

type Look = Float32Array
/** `novelty` is the distance to the nearest frame that has been chosen. */
type Candidate = { frame: Buffer; look: Look; novelty: number }

const POINTS = GRID * POINTS_A_CELL
const pixelAt = (point: number): number =>
  Math.floor(((point + 0.5) * FRAME_SIDE) / POINTS)
const cellAt = (point: number): number => Math.floor(point / POINTS_A_CELL)
/** For each byte of a frame that counts, where it is and where in the look it goes. */
const SAMPLES = Array.from({ length: POINTS * POINTS * 3 }, (_, at) => {
  const [channel, x, y] = [
    at % 3,
    Math.floor(at / 3) % POINTS,
    Math.floor(at / 3 / POINTS),
  ]
  return {
    from: (pixelAt(y) * FRAME_SIDE + pixelAt(x)) * 3 + channel,
    to: (cellAt(y) * GRID + cellAt(x)) * 3 + channel,
  }
})

function lookOf(frame: Buffer): Look {
  const look = new Float32Array(GRID * GRID * 3)
  for (const { from, to } of SAMPLES)
    look[to] = (look[to] as number) + (frame[from] as number) / POINTS_A_CELL ** 2
  return look
}

function distance(a: Look, b: Look): number {
  let sum = 0
  for (let at = 0; at < a.length; at++)
    sum += Math.abs((a[at] as number) - (b[at] as number))
  return sum / a.length
}

/**
 * Chooses which of a clip's frames the check sees: the first, which is its thumbnail; one of
 * each second, which the sender cannot foretell; and those least like any chosen so far. A scene
 * is compared with the chosen frames and not with its neighbour, so that neither a slow fade
 * nor a flicker hides it.
 */
export class FrameChooser {
  readonly #chosen: Look[] = []
  #second: Candidate[] = []

  constructor(
    private readonly framesASecond: number,
    private readonly onChosen: (frame: Buffer) => void
  ) {}

  see(frame: Buffer): void {
    const look = lookOf(frame)
    const novelty = Math.min(...this.#chosen.map((other) => distance(look, other)))
    const candidate = { frame, look, novelty }
    this.#second.push(candidate)
    if (this.#chosen.length === 0) this.#choose(candidate)
    if (this.#second.length === this.framesASecond) this.end()
  }

  /** Chooses among the frames that are waiting. Call it after the last one. */
  end(): void {
    const drawn = this.#second[randomInt(this.#second.length || 1)]
    if (!drawn) return
    this.#choose(drawn)
    for (let scenes = 0; scenes < MAX_SCENES_A_SECOND; scenes++) {
      const newest = this.#second.reduce((a, b) => (b.novelty > a.novelty ? b : a))
      if (newest.novelty >= NEW_SCENE) this.#choose(newest)
    }
    this.#second = []
  }

  #choose({ frame, look }: Candidate): void {
    this.#chosen.push(look)
    for (const other of this.#second)
      other.novelty = Math.min(other.novelty, distance(other.look, look))
    this.onChosen(frame)
  }
}
