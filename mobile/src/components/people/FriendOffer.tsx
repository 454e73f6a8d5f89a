import type { Moment } from '@moments/core'
import type { ReactNode } from 'react'
import { Banner } from '@/components/ui/Banner'
import { Button } from '@/components/ui/Button'
import { Box } from '@/components/ui/layout'
import { peopleApi } from '@/state/people/api'

/** After a tic on the moment of someone who is not a friend. */
export function FriendOffer({ moment }: { moment: Moment }): ReactNode {
  const { ownerId: userId, myTicLevel } = moment
  const owner = peopleApi.usePersonQuery(
    { id: userId },
    { skip: !myTicLevel }
  ).currentData
  const [send] = peopleApi.useSendRequestMutation()
  if (owner?.relation === 'outgoing')
    return (
      <Box pt={8}>
        <Banner
          icon="user-check"
          title="Request sent"
          detail={`@${owner.handle} can now accept it.`}
        />
      </Box>
    )
  if (owner?.relation !== 'none' && owner?.relation !== 'incoming') return null
  return (
    <Box pt={8}>
      <Banner
        icon="user-plus"
        title={`Know @${owner.handle}?`}
        detail="Friends' moments come first."
      >
        <Button
          small
          label="Add friend"
          onPress={() => send({ body: { userId } }).unwrap()}
        />
      </Banner>
    </Box>
  )
}
