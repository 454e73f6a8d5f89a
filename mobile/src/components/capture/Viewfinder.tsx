import { MAX_PEEK_SEC } from '@moments/core'
import { type ReactNode, useEffect, useImperativeHandle, useRef, useState } from 'react'
import { StyleSheet } from 'react-native'
import {
  Camera,
  type Recorder,
  useCameraDevice,
  useCameraPermission,
  useMicrophonePermission,
  usePhotoOutput,
  useVideoOutput,
} from 'react-native-vision-camera'
import { type CameraStatus, RECORDING, type ViewfinderProps } from './camera'

const asUri = (path: string): string => `file://${path}`

export function Viewfinder(props: ViewfinderProps): ReactNode {
  const { ref, kind, facing, active, onState } = props
  const camera = useCameraPermission()
  const microphone = useMicrophonePermission()
  const device = useCameraDevice(facing)
  const photos = usePhotoOutput({ containerFormat: 'jpeg' })
  const videos = useVideoOutput({
    enableAudio: microphone.hasPermission,
    targetResolution: RECORDING.size,
    targetBitRate: RECORDING.bitsPerSec,
  })
  const recorder = useRef<Recorder>(null)
  const [session, setSession] = useState<CameraStatus>('starting')
  // A running session takes a while to change its output or its camera.
  const output = kind === 'photo' ? photos : videos
  const [connected, setConnected] = useState<unknown[]>([])

  // One question at a time, and the microphone's only when a peek is chosen.
  const needed = camera.hasPermission && kind === 'peek' ? microphone : camera
  const ask = needed.canRequestPermission ? needed.requestPermission : undefined
  const [answered, setAnswered] = useState<typeof ask>()
  useEffect(() => void ask?.().then(() => setAnswered(() => ask)), [ask])

  function currentState(): CameraStatus {
    // Android reports a first refusal as "not determined", so the answer itself is tracked.
    if (ask && ask !== answered) return 'starting'
    if (!camera.hasPermission) return 'denied'
    if (!device) return 'missing'
    if (session !== 'ready') return session
    if (!connected.includes(output) || !connected.includes(device)) return 'starting'
    return needed.hasPermission ? 'ready' : 'silent'
  }
  const state = currentState()
  useEffect(() => onState(state), [onState, state])

  useImperativeHandle(ref, () => ({
    takePhoto: async () => asUri((await photos.capturePhotoToFile({}, {})).filePath),
    async record() {
      const started = await videos.createRecorder({ maxDuration: MAX_PEEK_SEC })
      recorder.current = started
      return asUri(
        await new Promise((resolve, reject) =>
          started.startRecording(resolve, reject).catch(reject)
        )
      )
    },
    stop() {
      if (recorder.current?.isRecording) void recorder.current.stopRecording()
    },
  }))

  if (!camera.hasPermission || !device) return null
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      isActive={active}
      outputs={[output]}
      resizeMode="contain"
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onConfigured={() => setConnected([output, device])}
      onStarted={() => setSession('ready')}
      onStopped={() => setSession((was) => (was === 'ready' ? 'starting' : was))}
      onError={() => setSession('missing')}
    />
  )
}
