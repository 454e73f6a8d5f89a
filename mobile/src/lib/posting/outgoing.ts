import { AppError, UNREACHABLE } from '@/lib/server/http'
import type { Trim } from './captured'
import { draftFileUri, dropDraftFile, openBytes, writeDraftFile } from './files'
import type { DraftMedia } from './intake'

/** The file that is sent for a draft, and the part of it that the server should keep. */
export type Outgoing = { file: string; cut: Trim | null }

export const cutName = (file: string): string => `${file}.cut`

/** Leaves out what a trim drops. A clip that cannot be cut here goes whole, for the server to cut. */
export async function prepareOutgoing(
  { file, trim, isAnimation }: DraftMedia,
  signal: AbortSignal
): Promise<Outgoing> {
  if (!trim || isAnimation) return { file, cut: trim }
  const { cutClip } = await import('./clips').catch(() => {
    throw new AppError(UNREACHABLE)
  })
  const source = await openBytes(await draftFileUri(file))
  try {
    let cut = trim
    await writeDraftFile(cutName(file), async (write) => {
      cut = await cutClip(source, trim, write, signal)
    })
    return { file: cutName(file), cut }
  } catch {
    await dropDraftFile(cutName(file))
    return { file, cut: trim }
  }
}
