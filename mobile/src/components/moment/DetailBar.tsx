import type { Moment } from '@moments/core'
import type { ReactNode } from 'react'
import { Avatar } from '@/components/people/Avatar'
import { IconButton } from '@/components/ui/IconButton'
import { Box, Row } from '@/components/ui/layout'
import { Tap } from '@/components/ui/Tap'
import { Heading } from '@/components/ui/Text'
import { goBack, openPerson } from '@/lib/ui/navigation'
import { FriendsMark } from './FriendsMark'
import { MoreButton } from './MoreButton'
import { useShareActions } from './useShareActions'

/** One line for the way back, the owner and the actions, which leaves the rest to the media. */
export function DetailBar({ moment }: { moment: Moment }): ReactNode {
  const { owner } = moment
  return (
    <Row minH={56} pr={4}>
      <IconButton label="Back" icon="chevron-left" onPress={goBack} />
      <Tap role="link" style={{ flex: 1, gap: 8 }} onPress={() => openPerson(owner.id)}>
        <Avatar person={owner} size={32} />
        <Box flex={1}>
          <Heading size={16} oneLine>
            {owner.handle}
          </Heading>
          <FriendsMark moment={moment} />
        </Box>
      </Tap>
      {useShareActions(moment).map((action) => (
        <IconButton key={action.label} {...action} />
      ))}
      <MoreButton moment={moment} />
    </Row>
  )
}
