import { invitePath, parseLink } from '@moments/core'
import { type ReactNode, useState } from 'react'
import { Button } from '@/components/ui/Button'
import { Field, NO_AUTOCORRECT } from '@/components/ui/Field'
import { Heading, Text } from '@/components/ui/Text'
import { pendingLink, rememberLink } from '@/lib/auth/pendingLink'
import { callApi, toAppError } from '@/lib/server/http'

export function InviteForm({ onDone }: { onDone: (code: string) => void }): ReactNode {
  const [typed, setTyped] = useState('')
  const [error, setError] = useState<string>()

  async function submit(): Promise<void> {
    const link = parseLink(invitePath(typed.trim().replace(/^.*\/i\//, '')))
    if (!link) return setError('Paste an invite link.')
    try {
      await callApi('GET /links', { query: { path: link.path } })
      if (!pendingLink()) rememberLink(link.path)
      onDone(link.id)
    } catch (refusal) {
      const { status, message } = toAppError(refusal)
      setError(status === 404 ? 'That invite does not work. Ask for a new one.' : message)
    }
  }

  return (
    <>
      <Heading aria-level={2} size={24}>
        You need an invite
      </Heading>
      <Text tone="muted">
        This server is invite-only. Every member has a link in their Profile.
      </Text>
      <Field
        label="Invite link"
        inputMode="url"
        value={typed}
        error={error}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        {...NO_AUTOCORRECT}
      />
      <Button label="Use invite" onPress={submit} />
    </>
  )
}
