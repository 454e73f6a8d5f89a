import type { Moment } from '@moments/core'
import { type ReactNode, useState } from 'react'
import { View } from 'react-native'
import { Box } from '@/components/ui/layout'
import { OfflineBanner } from '@/components/ui/OfflineBanner'
import { Screen } from '@/components/ui/Screen'
import { useIsMe } from '@/hooks/useAccount'
import { trueRatio } from '@/lib/moments/cardRatio'
import type { Size } from '@/lib/moments/fit'
import { DetailBar } from './DetailBar'
import { Givers } from './Givers'
import { GoingOut } from './GoingOut'
import { titleOf } from './MoreButton'
import { NextFading } from './NextFading'
import { Stage } from './Stage'
import { TimeRow } from './TimeRow'
import { useGiftPreview } from './useGiftPreview'

/** What the owner's media leaves for the time row and the first of the givers. */
const OWNERS_SHARE = 180

/** Takes all the room that is left, and tells `draw` how much that is. */
function Room({ draw }: { draw: (room: Size) => ReactNode }): ReactNode {
  const [room, setRoom] = useState<Size>({ width: 0, height: 0 })
  return (
    <View
      style={{ flex: 1, minHeight: 0 }}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      {draw(room)}
    </View>
  )
}

/** `ended` is for someone else's moment whose time has run out on this screen. */
type Props = { moment: Moment; ended?: Moment }

export function MomentDetail({ moment, ended }: Props): ReactNode {
  const isMine = useIsMe(moment.ownerId)
  const [preview, onPreview] = useGiftPreview(moment)
  const timeRow = <TimeRow {...preview} onPreview={onPreview} inFeed={false} />

  function withGivers({ width, height }: Size): ReactNode {
    const whole = width / trueRatio(moment.width, moment.height)
    const room = {
      width,
      height: Math.min(whole, Math.max(height - OWNERS_SHARE, height / 2)),
    }
    return (
      <Givers moment={moment}>
        <Stage {...preview} room={room} />
        {timeRow}
      </Givers>
    )
  }

  return (
    <Screen>
      <Box role="article" aria-label={titleOf(moment)} flex={1}>
        <DetailBar moment={moment} />
        <OfflineBanner />
        {isMine && moment.publishedAt ? (
          <Room draw={withGivers} />
        ) : (
          <Box flex={1}>
            <GoingOut isOut={ended !== undefined} ended={ended}>
              <Room draw={(room) => <Stage {...preview} room={room} />} />
              {moment.myTicLevel && !ended && <NextFading />}
              {timeRow}
            </GoingOut>
          </Box>
        )}
        {ended && <NextFading />}
      </Box>
    </Screen>
  )
}
