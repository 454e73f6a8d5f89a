import type { Moment } from '@moments/core'
import { type ReactNode, useState } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { FriendOffer } from '@/components/people/FriendOffer'
import { Practice } from '@/components/smiley/Practice'
import { Box } from '@/components/ui/layout'
import { OfflineBanner } from '@/components/ui/OfflineBanner'
import { Screen } from '@/components/ui/Screen'
import { useIsMe } from '@/hooks/useAccount'
import { useIsFading } from '@/hooks/useIsFading'
import { trueRatio } from '@/lib/moments/cardRatio'
import type { Size } from '@/lib/moments/fit'
import { COLUMN_WIDTH, MAX_FONT_SCALE } from '@/lib/ui/theme'
import { AskForTime } from './AskForTime'
import { DetailBar } from './DetailBar'
import { Givers } from './Givers'
import { GoingOut } from './GoingOut'
import { titleOf } from './MoreButton'
import { NextFading } from './NextFading'
import { Stage } from './Stage'
import { TimeRow } from './TimeRow'
import { useGiftPreview } from './useGiftPreview'

/** What the owner's media leaves for the time row, Ask for time and the start of the givers. */
const OWNERS_SHARE = 200
/** The bar above and the time row below, until they have been measured. */
const BARS = 128
/** On a lower screen, counting large text, the practice would leave nothing for the media. */
const ROOM_TO_PRACTISE = 400

/** Takes all the room that is left, and tells `draw` how much that is. */
function Room({ draw }: { draw: (room: Size) => ReactNode }): ReactNode {
  const { width, height } = useWindowDimensions()
  const guess = { width: Math.min(width, COLUMN_WIDTH), height: height - BARS }
  const [room, setRoom] = useState<Size>(guess)
  return (
    <View
      style={{ flex: 1, minHeight: 0, overflow: 'hidden' }}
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
  const isFading = useIsFading(moment)
  const screen = useWindowDimensions()
  const hasRoomToPractise =
    screen.height / Math.min(screen.fontScale, MAX_FONT_SCALE) >= ROOM_TO_PRACTISE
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
        {isFading && (
          <Box px={16} pb={16}>
            <AskForTime moment={moment} />
          </Box>
        )}
      </Givers>
    )
  }

  return (
    <Screen>
      <Box role="article" aria-label={titleOf(moment)} flex={1} overflow="hidden">
        <DetailBar moment={moment} />
        <OfflineBanner />
        {isMine && moment.publishedAt ? (
          <Room draw={withGivers} />
        ) : (
          <Box flex={1}>
            <GoingOut isOut={ended !== undefined} ended={ended}>
              {!isMine && hasRoomToPractise && <Practice />}
              <Room draw={(room) => <Stage {...preview} room={room} />} />
              {(isFading || moment.myTicLevel) && !ended && <NextFading after={moment} />}
              {!isMine && <FriendOffer moment={moment} />}
              {timeRow}
            </GoingOut>
          </Box>
        )}
        {ended && <NextFading after={moment} />}
      </Box>
    </Screen>
  )
}
