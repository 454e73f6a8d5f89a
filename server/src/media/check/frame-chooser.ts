import { randomInt } from 'node:crypto'
import { FRAME_SIDE } from './frame'

/** A frame's look is the mean colour of each cell of a grid this many cells wide. */
const GRID = 8
/** One pixel in this many, each way, counts towards its cell. */
const STRIDE = 6
/** A look this far from every checked one, in mean levels out of 255, is a new scene. */
const NEW_SCENE = 20
const MAX_SCENES_A_SECOND = 3

type Look = Float32Array
/** `novelty` is the distance to the nearest frame that has been chosen. */
type Candidate = { frame: Buffer; look: Look; novelty: number }

const CELL_SIDE = Math.floor(FRAME_SIDE / GRID / STRIDE)

function lookOf(frame: Buffer): Look {
  const look = new Float32Array(GRID * GRID * 3)
  const points = GRID * CELL_SIDE
  const pixelAt = (point: number): number =>
    Math.floor(((point + 0.5) * FRAME_SIDE) / points)
  for (let y = 0; y < points; y++)
    for (let x = 0; x < points; x++) {
      const cell = (Math.floor(y / CELL_SIDE) * GRID + Math.floor(x / CELL_SIDE)) * 3
      const pixel = (pixelAt(y) * FRAME_SIDE + pixelAt(x)) * 3
      for (let channel = 0; channel < 3; channel++)
        look[cell + channel] =
          (look[cell + channel] as number) +
          (frame[pixel + channel] as number) / CELL_SIDE ** 2
    }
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
