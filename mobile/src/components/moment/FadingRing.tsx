import { FADING_MS, isRescue, type Moment } from '@moments/core'
import { type ReactNode, useEffect } from 'react'
import { Fade } from '@/components/media/Fade'
import { Box, Centre } from '@/components/ui/layout'
import { Picture } from '@/components/ui/Picture'
import { Ring } from '@/components/ui/Ring'
import { useAnimatedTarget } from '@/hooks/useAnimatedTarget'
import { useRemainingMs } from '@/hooks/useRemainingMs'
import { watchMoment } from '@/lib/server/socket'
import { usePalette } from '@/lib/ui/theme'

const STROKE = 4
const GAP = 3

/** A fading moment's picture, inside a ring that drains over its last three hours. */
export function FadingRing({
  moment,
  size,
}: {
  moment: Moment
  size: number
}): ReactNode {
  const palette = usePalette()
  const remaining = useRemainingMs(moment)
  const inner = size - 2 * (STROKE + GAP)
  useEffect(() => watchMoment(moment.id), [moment.id])
  return (
    <Centre aria-hidden w={size} h={size}>
      <Ring
        size={size}
        stroke={STROKE}
        fraction={useAnimatedTarget(Math.min(1, remaining / FADING_MS), moment.id)}
        color={isRescue(remaining) ? palette.danger : palette.amber}
        track={palette.raised}
      />
      <Box w={inner} h={inner} rounded={inner} overflow="hidden" backgroundColor="raised">
        <Fade moment={moment} giftMinutes={0}>
          <Picture mediaKey={moment.thumbKey} blurhash={moment.placeholder} />
        </Fade>
      </Box>
    </Centre>
  )
}
