import type { Acquaintance } from '@moments/core'
import type { ReactNode } from 'react'
import { Button } from '@/components/ui/Button'
import { Icon } from '@/components/ui/Icon'
import { Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/Text'
import { changePeople } from '@/state/changes'
import { useAppDispatch } from '@/state/store'

/** How someone stands with the user, and the next step from there. */
export function FriendActions({ person }: { person: Acquaintance }): ReactNode {
  const dispatch = useAppDispatch()
  const request = { id: person.requestId ?? '' }
  switch (person.relation) {
    case 'none':
      return (
        <Button
          small
          label="Add friend"
          onPress={() =>
            dispatch(
              changePeople('POST /friend-requests', { body: { userId: person.id } })
            )
          }
        />
      )
    case 'outgoing':
      return (
        <Button
          small
          look="quiet"
          label="Cancel request"
          onPress={() => dispatch(changePeople('DELETE /friend-requests/:id', request))}
        />
      )
    case 'incoming':
      return (
        <Row gap={8}>
          <Button
            small
            label="Accept"
            onPress={() =>
              dispatch(changePeople('POST /friend-requests/:id/accept', request))
            }
          />
          <Button
            small
            look="quiet"
            label="Decline"
            onPress={() =>
              dispatch(changePeople('POST /friend-requests/:id/decline', request))
            }
          />
        </Row>
      )
    case 'friends':
      return (
        <Row gap={4}>
          <Icon name="check" size={16} tone="muted" />
          <Text size={14} tone="muted">
            Friends
          </Text>
        </Row>
      )
    case 'self':
      return (
        <Text size={14} tone="muted" px={8}>
          You
        </Text>
      )
  }
}
