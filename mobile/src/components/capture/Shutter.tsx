import type { ReactNode } from 'react'
import { Box, Centre } from '@/components/ui/layout'
import { Tap } from '@/components/ui/Tap'

const LOOKS = {
  photo: { label: 'Take photo', side: 60, rounded: 30, fill: 'snow' },
  peek: { label: 'Start recording', side: 60, rounded: 30, fill: 'danger' },
  recording: { label: 'Stop recording', side: 30, rounded: 6, fill: 'danger' },
}

type Props = { mode: keyof typeof LOOKS; disabled: boolean; onPress: () => void }

export function Shutter({ mode, ...rest }: Props): ReactNode {
  const { label, side, rounded, fill } = LOOKS[mode]
  return (
    <Tap label={label} {...rest}>
      <Centre w={76} h={76} rounded={38} borderWidth={4} borderColor="snow">
        <Box w={side} h={side} rounded={rounded} backgroundColor={fill} />
      </Centre>
    </Tap>
  )
}
