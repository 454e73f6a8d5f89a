import { TICS, type TicLevel } from '@moments/core'
import type { ReactNode } from 'react'
import { Text } from 'react-native'

type Props = { level: TicLevel | null; size: number }

/** A level's face, or the resting smiley. It is a picture, so it keeps its size as text grows. */
export function Emoji({ level, size }: Props): ReactNode {
  return (
    <Text aria-hidden allowFontScaling={false} style={{ fontSize: size, color: 'black' }}>
      {level ? TICS[level].emoji : '🙂'}
    </Text>
  )
}
