import type { Moment } from '@moments/core'
import type { ReactNode } from 'react'
import { ScrollView } from 'react-native'
import { IconButton } from '@/components/ui/IconButton'
import { OfflineBanner } from '@/components/ui/OfflineBanner'
import { Screen } from '@/components/ui/Screen'
import { useIsMe } from '@/hooks/useAccount'
import { Givers } from './Givers'
import { MomentCard } from './MomentCard'
import { useShareActions } from './useShareActions'

export function MomentDetail({ moment }: { moment: Moment }): ReactNode {
  const isMine = useIsMe(moment.ownerId)
  const shares = useShareActions(moment).map((action) => (
    <IconButton key={action.label} {...action} />
  ))
  const card = <MomentCard id={moment.id} />
  return (
    <Screen title="Moment" action={shares}>
      <OfflineBanner />
      {isMine && moment.publishedAt ? (
        <Givers moment={moment}>{card}</Givers>
      ) : (
        <ScrollView>{card}</ScrollView>
      )}
    </Screen>
  )
}
