import { zodResolver } from '@hookform/resolvers/zod'
import { handle, newPassword, passwordCredential } from '@moments/core'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { Button } from '@/components/ui/Button'
import { FormField, NO_AUTOCORRECT } from '@/components/ui/Field'
import { ErrorText } from '@/components/ui/Text'
import type { Newcomer } from '@/lib/auth/oidc'
import { signIn } from '@/state/session/session'
import { useAppDispatch } from '@/state/store'
import { PasswordField } from './PasswordField'
import { useSubmit } from './useSubmit'

const newCredential = passwordCredential.extend({ login: handle, password: newPassword })

/** Signs in, or for a newcomer creates an account. */
export function CredentialForm({ newcomer }: { newcomer?: Newcomer }): ReactNode {
  const dispatch = useAppDispatch()
  const create = newcomer !== undefined
  const form = useForm({
    resolver: zodResolver(create ? newCredential : passwordCredential),
    defaultValues: { login: '', password: '' },
  })
  const submit = useSubmit(form, (credential) =>
    dispatch(signIn({ provider: 'password', credential, create, ...newcomer }))
  )
  return (
    <>
      <FormField
        control={form.control}
        name="login"
        label="Handle"
        hint={
          create
            ? 'Friends find you by it, and you sign in with it. 3 to 20 letters, digits or _.'
            : 'An older sign-in name works too.'
        }
        autoComplete="username"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
        {...NO_AUTOCORRECT}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        isNew={create}
        onSubmitEditing={submit}
      />
      <ErrorText>{form.formState.errors.root?.message}</ErrorText>
      <Button label={create ? 'Create account' : 'Sign in'} onPress={submit} />
    </>
  )
}
