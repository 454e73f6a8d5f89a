import { keptPhotoSize } from '@moments/core'
import { PHOTO_QUALITY, type Size } from './captured'

/** A canvas, since expo-image-manipulator's web build first encodes the whole photo as a PNG. */
export async function shrinkPhoto(uri: string): Promise<Size & { uri: string }> {
  const image = Object.assign(new Image(), { src: uri })
  await image.decode()
  const { width, height } = keptPhotoSize(image.naturalWidth, image.naturalHeight)
  const canvas = new OffscreenCanvas(width, height)
  const pen = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D
  Object.assign(pen, { fillStyle: 'white', imageSmoothingQuality: 'high' })
  pen.fillRect(0, 0, width, height)
  pen.drawImage(image, 0, 0, width, height)
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_QUALITY })
  return { uri: URL.createObjectURL(jpeg), width, height }
}
