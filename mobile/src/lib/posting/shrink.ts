import { keptPhotoSize } from '@moments/core'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import { PHOTO_QUALITY, type Size } from './captured'

/** A JPEG would turn what is clear in these to black. */
const MAY_BE_CLEAR = /\.(png|gif|webp)$/i

/** A new file of the size that the server keeps: upright, and with no metadata but its colours. */
export async function shrinkPhoto(uri: string): Promise<Size & { uri: string }> {
  const context = ImageManipulator.manipulate(uri)
  const whole = await context.renderAsync()
  const kept = await context
    .resize(keptPhotoSize(whole.width, whole.height))
    .renderAsync()
  const format = MAY_BE_CLEAR.test(uri) ? SaveFormat.PNG : SaveFormat.JPEG
  return kept.saveAsync({ format, compress: PHOTO_QUALITY }).finally(() => {
    for (const bitmap of [whole, kept, context]) bitmap.release()
  })
}
