import { zodResolver } from '@hookform/resolvers/zod'
import { recoveryBody } from '@moments/core'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { FormField, NO_AUTOCORRECT } from '@/components/ui/Field'
import { Text } from '@/components/ui/Text'
import { showToast } from '@/lib/ui/toast'
import { accountApi } from '@/state/account/api'
import { recoverAccount } from '@/state/session/session'
import { useAppDispatch } from '@/state/store'
import { FormEnd } from './FormEnd'
import { LoginField } from './LoginField'
import { PasswordField } from './PasswordField'
import { useSubmit } from './useSubmit'

export function RecoveryForm(): ReactNode {
  const dispatch = useAppDispatch()
  const contact = accountApi.useServerInfoQuery().data?.contact
  const form = useForm({
    resolver: zodResolver(recoveryBody),
    defaultValues: { login: '', code: '', password: '' },
  })
  const submit = useSubmit(form, async (body) => {
    await dispatch(recoverAccount(body))
    showToast('Password changed. That code is used up: make a new one in Settings.')
  })
  return (
    <>
      <LoginField
        control={form.control}
        name="login"
        onSubmitEditing={() => form.setFocus('code')}
      />
      <FormField
        control={form.control}
        name="code"
        label="Recovery code"
        hint="The 20 letters and digits that you saved from Settings."
        autoComplete="off"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
        {...NO_AUTOCORRECT}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="New password"
        isNew
        onSubmitEditing={submit}
      />
      <FormEnd
        errors={form.formState.errors}
        label="Set password and sign in"
        onSubmit={submit}
      />
      <Text size={14} tone="muted">
        No code? Whoever runs this server can reset your password
        {contact ? `: ${contact}` : '.'}
      </Text>
    </>
  )
}
