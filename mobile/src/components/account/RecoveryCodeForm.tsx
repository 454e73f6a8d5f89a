import { zodResolver } from '@hookform/resolvers/zod'
import { passwordChange } from '@moments/core'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { Text } from '@/components/ui/Text'
import { useMe } from '@/hooks/useAccount'
import { accountApi } from '@/state/account/api'
import { FormEnd } from './FormEnd'
import { PasswordField } from './PasswordField'
import { useSubmit } from './useSubmit'

const confirmation = passwordChange.pick({ password: true })

export function RecoveryCodeForm({
  onNewCode,
}: {
  onNewCode: (code: string) => void
}): ReactNode {
  const hasCode = useMe()?.hasRecoveryCode
  const [makeCode] = accountApi.useMakeRecoveryCodeMutation()
  const form = useForm({
    resolver: zodResolver(confirmation),
    defaultValues: { password: '' },
  })
  const submit = useSubmit(form, async (body) =>
    onNewCode((await makeCode({ body }).unwrap()).code)
  )
  return (
    <>
      <Text tone="muted">
        Moments has no e-mail address for you. If you forget your password, this code is
        your way back in.
        {hasCode && ' A new one replaces the one that you have.'}
      </Text>
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        onSubmitEditing={submit}
      />
      <FormEnd errors={form.formState.errors} label="Make a code" onSubmit={submit} />
    </>
  )
}
