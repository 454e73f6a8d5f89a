import { File } from 'expo-file-system'
import { useCallback, useState } from 'react'

/** What the user will say to each question. */
export const answers = { camera: true, microphone: true }
export const recordings = []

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

export const Camera = 'Camera'
export const useCameraDevice = (position) => ({ position })
export const useCameraPermission = () => usePermission('camera')
export const useMicrophonePermission = () => usePermission('microphone')
export const usePhotoOutput = () => ({
  capturePhotoToFile: async () => ({ filePath: captured('shot.jpg') }),
})

export const useVideoOutput = ({ enableAudio }) => ({
  async createRecorder({ maxDuration }) {
    recordings.push({ enableAudio })
    return {
      async startRecording(onFinished) {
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
