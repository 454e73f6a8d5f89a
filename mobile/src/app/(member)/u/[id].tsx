import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { FriendActions } from '@/components/people/FriendActions'
import { PersonMenuButton } from '@/components/people/PersonMenuButton'
import { PersonPage } from '@/components/people/PersonPage'
import { LoadingScreen } from '@/components/shell/LoadingScreen'
import { Screen } from '@/components/ui/Screen'
import { toAppError } from '@/lib/server/http'
import { peopleApi } from '@/state/people/api'

export default function OnePerson(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>()
  const query = peopleApi.usePersonQuery({ id })
  const person = query.currentData
  if (!person || toAppError(query.error).status === 404)
    return <LoadingScreen title="Profile" query={query} />
  return (
    <Screen title="Profile" action={<PersonMenuButton person={person} />}>
      <PersonPage person={person}>
        <FriendActions person={person} />
      </PersonPage>
    </Screen>
  )
}
