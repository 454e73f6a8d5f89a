import { zodResolver } from '@hookform/resolvers/zod'
import { profileFields, type User } from '@moments/core'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { Button } from '@/components/ui/Button'
import { FormField, VERBATIM } from '@/components/ui/Field'
import { ScrollBody } from '@/components/ui/Screen'
import { ErrorText } from '@/components/ui/Text'
import { call } from '@/lib/http'
import { accountChanged } from '@/state/account'
import { useAppDispatch } from '@/state/store'
import { AvatarPicker } from './AvatarPicker'
import { showRefusal } from './showRefusal'

export function ProfileForm({
  me,
  onSaved,
}: {
  me: User
  onSaved?: () => void
}): ReactNode {
  const dispatch = useAppDispatch()
  const form = useForm({
    resolver: zodResolver(profileFields),
    defaultValues: { handle: me.handle ?? '', displayName: me.displayName ?? '' },
  })
  const save = form.handleSubmit(async (body) => {
    try {
      dispatch(accountChanged({ user: await call('PATCH /me', { body }) }))
      onSaved?.()
    } catch (error) {
      showRefusal(form, error)
    }
  })
  return (
    <ScrollBody>
      <AvatarPicker me={me} />
      <FormField
        control={form.control}
        name="handle"
        label="Handle"
        hint="Friends find you by this. 3 to 20 letters, digits or _."
        {...VERBATIM}
      />
      <FormField
        control={form.control}
        name="displayName"
        label="Display name"
        autoComplete="name"
        onSubmitEditing={() => save()}
      />
      <ErrorText>{form.formState.errors.root?.message}</ErrorText>
      <Button label="Save profile" onPress={save} />
    </ScrollBody>
  )
}
