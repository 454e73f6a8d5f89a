import { zodResolver } from '@hookform/resolvers/zod'
import { profileFields, type User } from '@moments/core'
import { type ReactNode, useState } from 'react'
import { useForm } from 'react-hook-form'
import { FormField, NO_AUTOCORRECT } from '@/components/ui/Field'
import { ScrollBody } from '@/components/ui/Screen'
import { accountApi } from '@/state/account/api'
import { type AvatarChoice, AvatarPicker } from './AvatarPicker'
import { FormEnd } from './FormEnd'
import { useSubmit } from './useSubmit'

type Props = { me: User; onSaved: () => void; children?: ReactNode }

/** Nothing changes before Save, which sends only what was edited: another device may have changed the rest. */
export function ProfileForm({ me, onSaved, children }: Props): ReactNode {
  const [saveProfile] = accountApi.useSaveProfileMutation()
  const [uploadAvatar] = accountApi.useUploadAvatarMutation()
  const [removeAvatar] = accountApi.useRemoveAvatarMutation()
  const [avatar, setAvatar] = useState<AvatarChoice>('keep')
  const form = useForm({
    resolver: zodResolver(profileFields),
    values: { handle: me.handle ?? '', displayName: me.displayName ?? '' },
    resetOptions: { keepDirtyValues: true },
  })
  const { dirtyFields, errors } = form.formState

  const save = useSubmit(form, async (values) => {
    const edited = Object.entries(values).filter(([name]) => name in dirtyFields)
    if (edited.length > 0)
      await saveProfile({ body: Object.fromEntries(edited) }).unwrap()
    if (avatar === 'remove') await removeAvatar().unwrap()
    else if (avatar !== 'keep')
      // The upload uses up the picked file, so after a failure it has to be picked again.
      await uploadAvatar(avatar.uri)
        .unwrap()
        .finally(() => setAvatar('keep'))
    onSaved()
  })

  function typeHandle(handle: string): void {
    const names = ['handle', 'displayName'] as const
    const startsAsHandle =
      !me.handle && form.getValues('displayName') === form.getValues('handle')
    for (const name of startsAsHandle ? names : names.slice(0, 1))
      form.setValue(name, handle, {
        shouldDirty: true,
        shouldValidate: form.formState.isSubmitted,
      })
  }

  return (
    <ScrollBody>
      <AvatarPicker me={me} choice={avatar} onChoose={setAvatar} />
      <FormField
        control={form.control}
        name="handle"
        label="Handle"
        hint="Friends find you by this. 3 to 20 letters, digits or _."
        onChangeText={typeHandle}
        {...NO_AUTOCORRECT}
      />
      <FormField
        control={form.control}
        name="displayName"
        label="Display name"
        autoComplete="name"
        onSubmitEditing={save}
      />
      <FormEnd errors={errors} label="Save profile" onSubmit={save} />
      {children}
    </ScrollBody>
  )
}
