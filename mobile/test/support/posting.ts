import { execFileSync } from 'node:child_process'
import { mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { Directory, File, Paths } from 'expo-file-system'
import { launchImageLibraryAsync } from 'expo-image-picker'
import { after, fireEvent, launch, press, screen, wait } from './app'
import { answers, CAMERA_DELAY_MS } from './camera'
import { serveUploads } from './uploads'

export const draftFiles = () => new Directory(Paths.document, 'drafts').list()
export const cachedFiles = () =>
  Paths.cache
    .list()
    .filter((entry) => entry instanceof File)
    .map(({ name }) => name)

export async function openCamera(permissions, replies) {
  Object.assign(answers, { camera: true, microphone: true }, permissions)
  await launch([], replies)
  serveUploads()
  await press('Camera')
  await wait(CAMERA_DELAY_MS)
}

export const choose = (name) =>
  after(() => fireEvent.press(screen.getByRole('radio', { name })))

export async function choosePeek(delayMs = CAMERA_DELAY_MS) {
  await choose('peek')
  await wait(delayMs)
}

/** The picker gives the app a copy in its cache. */
export async function pick(name, content, asset) {
  const file = new File(Paths.cache, name)
  file.write(content)
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: file.uri, ...asset }] })
  await press('Pick from library')
  await wait(500)
}

export function generated(name, options) {
  const folder = mkdtempSync(join(tmpdir(), 'moments-clip-'))
  execFileSync('ffmpeg', ['-v', 'error', ...options.split(' '), join(folder, name)])
  const bytes = readFileSync(join(folder, name))
  rmSync(folder, { recursive: true })
  return bytes
}
