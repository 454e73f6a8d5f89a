import { zodResolver } from '@hookform/resolvers/zod'
import { handle, newPassword, passwordCredential } from '@moments/core'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import type { Newcomer } from '@/lib/auth/oidc'
import { signIn } from '@/state/session/session'
import { useAppDispatch } from '@/state/store'
import { FormEnd } from './FormEnd'
import { LoginField } from './LoginField'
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
      <LoginField
        control={form.control}
        name="login"
        hint={
          create
            ? 'Friends find you by it, and you sign in with it. 3 to 20 letters, digits or _.'
            : 'An older sign-in name works too.'
        }
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        isNew={create}
        onSubmitEditing={submit}
      />
      <FormEnd
        errors={form.formState.errors}
        label={create ? 'Create account' : 'Sign in'}
        onSubmit={submit}
      />
    </>
  )
}
