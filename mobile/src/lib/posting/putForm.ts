import { File, UploadType } from 'expo-file-system'
import { authHeaders, type RawReply } from '@/lib/server/http'

/** Puts a small file as the form's `media`. A background session would hang while offline. */
export function putForm(
  url: string,
  uri: string,
  signal: AbortSignal
): Promise<RawReply> {
  return new File(uri).upload(url, {
    httpMethod: 'PUT',
    sessionType: 'foreground',
    uploadType: UploadType.MULTIPART,
    fieldName: 'media',
    headers: authHeaders(),
    signal,
  })
}
