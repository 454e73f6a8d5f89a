import { File } from 'expo-file-system'
import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react'

/** What the user will say to each question. */
export const answers = { camera: true, microphone: true }
export const recordings = []
let interruptRecording = null

function usePermission(name) {
  const [answer, setAnswer] = useState(null)
  const requestPermission = useCallback(async () => setAnswer(answers[name]), [name])
  return {
    hasPermission: answer === true,
    canRequestPermission: answer === null,
    requestPermission,
  }
}

/** The library gives paths, not URIs. */
function captured(name) {
  new File(`file:///mock/cache/${name}`).write(name)
  return `/mock/cache/${name}`
}

export const CAMERA_DELAY_MS = 500

/** Like the real one, it takes a while to start and to change what it is connected to. */
export function Camera({ device, outputs: [output], isActive, ...on }) {
  const tell = useEffectEvent((event) => on[event]())
  useEffect(() => {
    const timer = setTimeout(
      () => device && output && tell('onConfigured'),
      CAMERA_DELAY_MS
    )
    return () => clearTimeout(timer)
  }, [device, output])
  useEffect(() => {
    // On iOS a session that stops under a recording ends it with an error, and gives no file.
    if (!isActive) interruptRecording?.(new Error('The session stopped.'))
    const timer = setTimeout(
      () => tell(isActive ? 'onStarted' : 'onStopped'),
      CAMERA_DELAY_MS
    )
    return () => clearTimeout(timer)
  }, [isActive])
  return null
}

const photoOutput = {
  capturePhotoToFile: async () => ({ filePath: captured('shot.jpg') }),
}

const videoOutput = (options) => ({
  async createRecorder({ maxDuration }) {
    recordings.push(options)
    return {
      async startRecording(onFinished, onError) {
        interruptRecording = onError
        const limit = setTimeout(() => this.stopRecording(), maxDuration * 1000)
        this.isRecording = true
        this.stopRecording = async () => {
          clearTimeout(limit)
          onFinished(captured('clip.mov'))
        }
      },
    }
  },
})

export const useCameraDevice = (position) => useMemo(() => ({ position }), [position])
export const useCameraPermission = () => usePermission('camera')
export const useMicrophonePermission = () => usePermission('microphone')
export const usePhotoOutput = () => photoOutput
export const useVideoOutput = ({ enableAudio, targetResolution, targetBitRate }) =>
  useMemo(
    () => videoOutput({ enableAudio, targetResolution, targetBitRate }),
    [enableAudio, targetResolution, targetBitRate]
  )
