import { memo, type ReactNode, useState } from 'react'
import { View } from 'react-native'
import { GoingOut } from '@/components/moment/GoingOut'
import { MomentCard } from '@/components/moment/MomentCard'
import { Box } from '@/components/ui/layout'
import { useWatchedMoment } from '@/hooks/useWatchedMoment'
import { belongsInFeed } from '@/state/feed/rows'

/** A moment's row in the feed. Once the moment has gone, the row keeps its height until it leaves. */
export const FeedCard = memo(function FeedCard({ id }: { id: string }): ReactNode {
  const { moment, ended } = useWatchedMoment(id)
  const [height, setHeight] = useState(0)
  const present = belongsInFeed(moment)
  const shown = present ? moment : ended
  return (
    <Box borderBottomWidth={8} borderColor="surface">
      <View
        style={!present && { height }}
        onLayout={({ nativeEvent }) => present && setHeight(nativeEvent.layout.height)}
      >
        <GoingOut isOut={!present} ended={ended}>
          {shown && <MomentCard moment={shown} />}
        </GoingOut>
      </View>
    </Box>
  )
})
