import { zodResolver } from '@hookform/resolvers/zod'
import { passwordChange } from '@moments/core'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { useMe } from '@/hooks/useAccount'
import { goBack } from '@/lib/ui/navigation'
import { showToast } from '@/lib/ui/toast'
import { accountApi } from '@/state/account/api'
import { FormEnd } from './FormEnd'
import { PasswordField } from './PasswordField'
import { useSubmit } from './useSubmit'

/** A change ends the recovery code, so someone who had one is given its successor. */
export function PasswordChangeForm({
  onNewCode,
}: {
  onNewCode: (code: string) => void
}): ReactNode {
  const hadCode = useMe()?.hasRecoveryCode
  const [changePassword] = accountApi.useChangePasswordMutation()
  const [makeCode] = accountApi.useMakeRecoveryCodeMutation()
  const form = useForm({
    resolver: zodResolver(passwordChange),
    defaultValues: { password: '', newPassword: '' },
  })
  const submit = useSubmit(form, async (body) => {
    await changePassword({ body }).unwrap()
    const made = hadCode ? await makeCode({ body: { password: body.newPassword } }) : null
    showToast(
      made?.error
        ? 'Password changed. Your recovery code no longer works: make a new one.'
        : 'Password changed. Other devices are signed out.'
    )
    if (made?.data) onNewCode(made.data.code)
    else goBack()
  })
  return (
    <>
      <PasswordField
        control={form.control}
        name="password"
        label="Current password"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label="New password"
        isNew
        onSubmitEditing={submit}
      />
      <FormEnd errors={form.formState.errors} label="Save password" onSubmit={submit} />
    </>
  )
}
