import { zodResolver } from '@hookform/resolvers/zod'
import { profileFields, type User } from '@moments/core'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { Button } from '@/components/ui/Button'
import { FormField, NO_AUTOCORRECT } from '@/components/ui/Field'
import { ScrollBody } from '@/components/ui/Screen'
import { ErrorText } from '@/components/ui/Text'
import { accountApi } from '@/state/account/api'
import { AvatarPicker } from './AvatarPicker'
import { showFormError } from './showFormError'

type Props = { me: User; onSaved?: () => void }

export function ProfileForm({ me, onSaved }: Props): ReactNode {
  const [saveProfile] = accountApi.useSaveProfileMutation()
  const form = useForm({
    resolver: zodResolver(profileFields),
    defaultValues: { handle: me.handle ?? '', displayName: me.displayName ?? '' },
  })
  const save = form.handleSubmit(async (body) => {
    try {
      await saveProfile({ body }).unwrap()
      onSaved?.()
    } catch (error) {
      showFormError(form, error)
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
        {...NO_AUTOCORRECT}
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
