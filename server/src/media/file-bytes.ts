import { open } from 'node:fs/promises'

/** Up to `length` bytes from `position`. */
export async function readBytes(
  path: string,
  position: number,
  length: number
): Promise<Buffer> {
  const file = await open(path)
  const { buffer, bytesRead } = await file
    .read(Buffer.allocUnsafe(length), 0, length, position)
    .finally(() => file.close())
  return buffer.subarray(0, bytesRead)
}
