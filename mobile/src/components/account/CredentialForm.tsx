import { zodResolver } from '@hookform/resolvers/zod'
import { newPassword, passwordCredential } from '@moments/core'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { Button } from '@/components/ui/Button'
import { FormField, NO_AUTOCORRECT } from '@/components/ui/Field'
import { ErrorText } from '@/components/ui/Text'
import { signIn } from '@/state/session/session'
import { useAppDispatch } from '@/state/store'
import { showFormError } from './showFormError'

const newCredential = passwordCredential.extend({ password: newPassword })

/** Signs in, or with a birth date creates an account. */
export function CredentialForm({ birthDate }: { birthDate?: string }): ReactNode {
  const dispatch = useAppDispatch()
  const create = birthDate !== undefined
  const form = useForm({
    resolver: zodResolver(create ? newCredential : passwordCredential),
    defaultValues: { login: '', password: '' },
  })
  const submit = form.handleSubmit((credential) =>
    dispatch(signIn({ provider: 'password', credential, create, birthDate })).catch(
      (error) => showFormError(form, error)
    )
  )
  return (
    <>
      <FormField
        control={form.control}
        name="login"
        label="Sign-in name"
        hint={create ? 'Only you see this. You choose a handle next.' : undefined}
        autoComplete="username"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
        {...NO_AUTOCORRECT}
      />
      <FormField
        control={form.control}
        name="password"
        label="Password"
        hint={create ? 'At least 8 characters.' : undefined}
        secureTextEntry
        autoComplete={create ? 'new-password' : 'current-password'}
        returnKeyType="go"
        onSubmitEditing={() => submit()}
        {...NO_AUTOCORRECT}
      />
      <ErrorText>{form.formState.errors.root?.message}</ErrorText>
      <Button label={create ? 'Create account' : 'Sign in'} onPress={submit} />
    </>
  )
}
