import { TIC_LEVELS, type TicLevel } from '@moments/core'
import type { ReactNode } from 'react'
import { closeSheet } from '@/components/sheets/sheet'
import { Tap } from '@/components/ui/Tap'
import { Text } from '@/components/ui/Text'
import { describeTic } from './describeTic'
import { Emoji } from './Emoji'

type Props = { onChoose: (level: TicLevel) => void }

/** Every level without timing a hold, for screen readers and keyboards. */
export function LevelChooser({ onChoose }: Props): ReactNode {
  return TIC_LEVELS.map((level) => (
    <Tap
      key={level}
      style={{ minHeight: 64, paddingHorizontal: 16, gap: 14 }}
      onPress={() => {
        closeSheet()
        onChoose(level)
      }}
    >
      <Emoji level={level} size={26} />
      <Text>{describeTic(level)}</Text>
    </Tap>
  ))
}
