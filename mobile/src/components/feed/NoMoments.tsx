import { router } from 'expo-router'
import type { ReactNode } from 'react'
import Svg, { Circle, G, Path, Rect } from 'react-native-svg'
import { InviteButton } from '@/components/people/InviteButton'
import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { Box } from '@/components/ui/layout'
import { usePalette } from '@/lib/ui/theme'

export function NoMoments(): ReactNode {
  const { color, background, accent } = usePalette()
  const drawing = (
    <Svg aria-hidden width={200} height={200} viewBox="0 0 100 100">
      <G
        fill="none"
        stroke={color}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <G transform="rotate(-7 44 48)">
          <Rect x={16} y={14} width={56} height={66} rx={5} />
          <Path d="M16 64h56M16 58l16-18 13 14 8-8 19 16" />
          <Circle cx={56} cy={30} r={5} />
        </G>
        <Circle cx={73} cy={72} r={20} fill={background} stroke="none" />
        <Path d="M73 56a16 16 0 1 1-16 16" stroke={accent} strokeWidth={3} />
        <Path d="M68 68v2M78 68v2M67 76q6 6 12 0" />
      </G>
    </Svg>
  )
  return (
    <EmptyState
      drawing={drawing}
      title="No moments yet — invite friends"
      detail="A moment lives for a day. Friends can give it more time."
    >
      <Box self="stretch" gap={12}>
        <InviteButton label="Invite friends" />
        <Button
          look="quiet"
          label="Post a moment"
          onPress={() => router.push('/camera')}
        />
      </Box>
    </EmptyState>
  )
}
