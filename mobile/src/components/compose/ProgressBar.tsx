import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Box } from '@/components/ui/layout'

/** Lies along the top of a picture. */
export function ProgressBar(props: { label: string; percent: number }): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={props.label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={props.percent}
      style={{ position: 'absolute', left: 0, right: 0, top: 0 }}
    >
      <Box h={5} backgroundColor="line">
        <Box h={5} backgroundColor="accent" style={{ width: `${props.percent}%` }} />
      </Box>
    </View>
  )
}
