import { formatClipTime, MAX_PEEK_SEC } from '@moments/core'
import type { ReactNode } from 'react'
import { EmptyState } from '@/components/ui/EmptyState'
import { Icon } from '@/components/ui/Icon'
import { Box, Layer, Pill } from '@/components/ui/layout'
import { Text } from '@/components/ui/Text'
import type { CameraStatus } from './camera'
import { SettingsLink } from './SettingsLink'

type Props = { state: CameraStatus; seconds: number | null }

/** What lies over the viewfinder: why it is dark, the time used, or that there is no sound. */
export function CameraNotice({ state, seconds }: Props): ReactNode {
  if (state === 'missing')
    return (
      <EmptyState
        icon="camera-off"
        title="No camera to use"
        detail="You can still pick from your library."
      />
    )
  if (state === 'denied') {
    return (
      <EmptyState
        icon="camera-off"
        title="Camera access is off"
        detail="Moments needs it to take photos and peeks. You can still pick from your library."
      >
        <SettingsLink />
      </EmptyState>
    )
  }
  return (
    <Layer items="center" p={12} gap={8} pointerEvents="none">
      {seconds !== null && (
        <Pill role="timer">
          <Box w={8} h={8} rounded={4} backgroundColor="danger" />
          <Text bold size={14} tone="snow">
            {formatClipTime(seconds)} / {formatClipTime(MAX_PEEK_SEC)}
          </Text>
        </Pill>
      )}
      {state === 'silent' && (
        <Pill role="status">
          <Icon name="mic-off" size={14} tone="snow" />
          <Text size={13} tone="snow" shrink={1}>
            Microphone is off: this peek will be silent
          </Text>
        </Pill>
      )}
    </Layer>
  )
}
