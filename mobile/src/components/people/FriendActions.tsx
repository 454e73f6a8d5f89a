import type { Acquaintance } from '@moments/core'
import type { ReactNode } from 'react'
import { Button } from '@/components/ui/Button'
import { Icon } from '@/components/ui/Icon'
import { Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/Text'
import type { Action } from '@/hooks/useAction'
import { peopleApi } from '@/state/people/api'

/** How someone stands with the user, and the next step from there. */
export function FriendActions({ person }: { person: Acquaintance }): ReactNode {
  const [send] = peopleApi.useSendRequestMutation()
  const [cancel] = peopleApi.useCancelRequestMutation()
  const [accept] = peopleApi.useAcceptRequestMutation()
  const [decline] = peopleApi.useDeclineRequestMutation()
  const add: Action = () => send({ body: { userId: person.id } }).unwrap()
  const answer = (mutate: typeof cancel | typeof accept | typeof decline) => () =>
    mutate({ id: person.requestId ?? '' }).unwrap()
  switch (person.relation) {
    case 'none':
      return <Button small label="Add friend" onPress={add} />
    case 'outgoing':
      return <Button small look="quiet" label="Cancel request" onPress={answer(cancel)} />
    case 'incoming':
      return (
        <Row gap={8} shrink={1} flexWrap="wrap">
          <Button small label="Accept" onPress={answer(accept)} />
          <Button small look="quiet" label="Decline" onPress={answer(decline)} />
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
