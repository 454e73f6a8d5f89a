import type { MomentKind } from '@moments/core'
import { router } from 'expo-router'
import { type ReactNode, useRef, useState } from 'react'
import { ThemeSwitch } from '@/components/compose/ThemeSwitch'
import { IconButton } from '@/components/ui/IconButton'
import { Centre, Layer, Row } from '@/components/ui/layout'
import { Screen } from '@/components/ui/Screen'
import { Spinner } from '@/components/ui/Spinner'
import { useOpenTheme } from '@/hooks/useAccount'
import { useAction } from '@/hooks/useAction'
import { useIsScreenActive } from '@/hooks/useIsScreenActive'
import type { Captured } from '@/lib/posting/captured'
import { startDraft } from '@/state/posting/publish'
import { useAppDispatch } from '@/state/store'
import { CameraNotice } from './CameraNotice'
import type { CameraHandle, CameraStatus } from './camera'
import { KindSwitch } from './KindSwitch'
import { pickMedia } from './pickMedia'
import { Shutter } from './Shutter'
import { useRecording } from './useRecording'
import { Viewfinder } from './Viewfinder'

export function Capture({ forTheme }: { forTheme: boolean }): ReactNode {
  const dispatch = useAppDispatch()
  const theme = useOpenTheme()
  const camera = useRef<CameraHandle>(null)
  const [kind, setKind] = useState<MomentKind>('photo')
  const [front, setFront] = useState(false)
  const [state, setState] = useState<CameraStatus>('starting')
  const [answering, setAnswering] = useState(forTheme)
  const [seconds, record] = useRecording()
  const recording = seconds !== null
  const [opening, setOpening] = useState(false)

  async function compose(captured: Captured | null): Promise<void> {
    if (!captured) return
    setOpening(true)
    const draft = await dispatch(
      startDraft(captured, answering && theme ? theme.id : null)
    ).finally(() => setOpening(false))
    // If the user has left meanwhile, the draft waits in the feed.
    if (camera.current) router.push(`/draft/${draft.id}${draft.trim ? '/trim' : ''}`)
  }

  const [shoot, busy] = useAction(async () => {
    if (!camera.current) return
    await compose(
      kind === 'peek'
        ? await record(camera.current)
        : { kind, uri: await camera.current.takePhoto(), seconds: null }
    )
  })

  return (
    <Screen title="New moment">
      <Centre flex={1} rounded={20} overflow="hidden" backgroundColor="surface">
        <Viewfinder
          ref={camera}
          kind={kind}
          facing={front ? 'front' : 'back'}
          // iOS goes inactive for a mere banner, and stopping the camera would lose the clip.
          active={useIsScreenActive() || recording}
          onState={setState}
        />
        <CameraNotice state={state} seconds={seconds} />
        {opening && (
          <Layer items="center" justify="center" backgroundColor="scrim">
            <Spinner tone="snow" />
          </Layer>
        )}
      </Centre>
      <ThemeSwitch
        value={answering}
        onChange={(themeId) => setAnswering(themeId !== null)}
      />
      <KindSwitch kind={kind} disabled={recording} onChange={setKind} />
      <Row justify="space-around" pt={4} pb={20}>
        <IconButton
          label="Pick from library"
          icon="image"
          disabled={busy}
          onPress={() => pickMedia(['photo', 'peek']).then(compose)}
        />
        <Shutter
          mode={recording ? 'recording' : kind}
          // A recording stopped at once, as by a double tap, would have no frames.
          disabled={
            recording ? seconds < 1 : opening || (state !== 'ready' && state !== 'silent')
          }
          onPress={recording ? () => camera.current?.stop() : shoot}
        />
        <IconButton
          label="Switch camera"
          icon="refresh-cw"
          disabled={recording}
          onPress={() => setFront(!front)}
        />
      </Row>
    </Screen>
  )
}
