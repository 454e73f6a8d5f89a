import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { FriendActions } from '@/components/people/FriendActions'
import { PersonMenuButton } from '@/components/people/PersonMenuButton'
import { PersonPage } from '@/components/people/PersonPage'
import { Arriving } from '@/components/shell/Arriving'
import { Screen } from '@/components/ui/Screen'
import { useReply } from '@/hooks/useServerData'

export default function OnePerson(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>()
  const { reply: person, ...loading } = useReply('GET /users/:id', { id })
  if (!person || loading.failure?.status === 404)
    return <Arriving title="Profile" {...loading} />
  return (
    <Screen title="Profile" action={<PersonMenuButton person={person} />}>
      <PersonPage person={person}>
        <FriendActions person={person} />
      </PersonPage>
    </Screen>
  )
}
