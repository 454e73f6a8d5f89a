import { Directory, File, FileMode, Paths } from 'expo-file-system'
import { type Bytes, refuseMissingFile, type WriteAt } from './captured'

// Drafts are stored by name: iOS moves the documents folder when the app is updated.
const draftFile = (name: string): File => new File(Paths.document, 'drafts', name)

/** Where the piece of a file that is being sent waits for the system. */
export const pieceOf = (file: File): File => new File(`${file.uri}.piece`)

export function deleteIfThere(file: File): void {
  if (file.exists) file.delete()
}

/** Moves a capture out of the cache, which the system may empty. Gives its stored name. */
export async function keepDraftFile(id: string, uri: string): Promise<string> {
  const file = new File(uri)
  const name = id + file.extension
  new Directory(Paths.document, 'drafts').create({ idempotent: true })
  await file.move(draftFile(name))
  return name
}

/** The camera, the picker and the resizer each give the app a copy of its own. */
export function dropCapture(uri: string): void {
  deleteIfThere(new File(uri))
}

export async function draftFileUri(name: string): Promise<string> {
  const file = draftFile(name)
  return file.exists ? file.uri : refuseMissingFile()
}

export async function dropDraftFile(name: string): Promise<void> {
  deleteIfThere(draftFile(name))
  deleteIfThere(pieceOf(draftFile(name)))
}

export async function openBytes(uri: string): Promise<Bytes> {
  const file = new File(uri)
  return {
    size: file.size,
    async read(start, end) {
      const handle = file.open(FileMode.ReadOnly)
      try {
        handle.offset = start
        return handle.readBytes(end - start)
      } finally {
        handle.close()
      }
    },
  }
}

export async function fillFile(
  file: File,
  fill: (write: WriteAt) => Promise<void>
): Promise<void> {
  file.create({ overwrite: true })
  const handle = file.open(FileMode.ReadWrite)
  await fill((data, position) => {
    handle.offset = position
    handle.writeBytes(data)
  }).finally(() => handle.close())
}

export function writeDraftFile(
  name: string,
  fill: (write: WriteAt) => Promise<void>
): Promise<void> {
  return fillFile(draftFile(name), fill)
}
