import { MAX_PEEK_SEC, SECOND } from '@moments/core'
import { type ReactNode, useEffect, useImperativeHandle, useRef } from 'react'
import { type CameraStatus, RECORDING, type ViewfinderProps } from './camera'

const LONG_SIDE = RECORDING.size.height
/** A mere ideal is passed over while the camera is still open at a photo's size. */
const PEEK_SIZE = {
  width: { ideal: LONG_SIDE, max: LONG_SIDE },
  height: { max: LONG_SIDE },
}

async function openCamera(facing: string, audio: boolean): Promise<MediaStream> {
  const video = {
    facingMode: facing === 'front' ? 'user' : 'environment',
    ...(audio ? PEEK_SIZE : { width: { ideal: 1920 } }),
  }
  const { mediaDevices } = navigator
  // A refused microphone fails the whole request, so ask again without it.
  return mediaDevices.getUserMedia({ video, audio }).catch((error) => {
    if (!audio) throw error
    return mediaDevices.getUserMedia({ video })
  })
}

export function Viewfinder(props: ViewfinderProps): ReactNode {
  const { ref, kind, facing, active, onState } = props
  const preview = useRef<HTMLVideoElement>(null)
  const recorder = useRef<MediaRecorder>(null)

  useEffect(() => {
    const video = preview.current
    if (!active || !video) return
    let wanted = true
    // A camera's events can arrive after it has closed, and say nothing about the next one.
    const report = (state: CameraStatus): void => void (wanted && onState(state))
    report('starting')
    const opened = openCamera(facing, kind === 'peek').then(
      (stream) => {
        const silent = kind === 'peek' && stream.getAudioTracks().length === 0
        for (const track of stream.getVideoTracks())
          track.onended = () => report('missing')
        if (wanted)
          Object.assign(video, {
            srcObject: stream,
            onplaying: () => report(silent ? 'silent' : 'ready'),
          })
        return stream.getTracks()
      },
      ({ name }: Error) => {
        report(name === 'NotAllowedError' ? 'denied' : 'missing')
        return []
      }
    )
    return () => {
      wanted = false
      void opened.then((tracks) => tracks.map((track) => track.stop()))
    }
  }, [active, facing, kind, onState])

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const video = preview.current as HTMLVideoElement
      const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight)
      canvas.getContext('2d')?.drawImage(video, 0, 0)
      return URL.createObjectURL(
        await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.92 })
      )
    },
    record: () =>
      new Promise((resolve, reject) => {
        const started = new MediaRecorder(preview.current?.srcObject as MediaStream, {
          videoBitsPerSecond: RECORDING.bitsPerSec,
        })
        started.ondataavailable = ({ data }) => resolve(URL.createObjectURL(data))
        started.onerror = reject
        started.start()
        recorder.current = started
        setTimeout(() => started.stop(), MAX_PEEK_SEC * SECOND)
      }),
    stop: () => recorder.current?.stop(),
  }))

  const scale = facing === 'front' ? '-1 1' : '1'
  return (
    <video
      ref={preview}
      autoPlay
      muted
      playsInline
      style={{ position: 'absolute', width: '100%', height: '100%', scale }}
    />
  )
}
