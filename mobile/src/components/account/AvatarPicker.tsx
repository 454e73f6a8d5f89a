import type { User } from '@moments/core'
import type { ReactNode } from 'react'
import { pickMedia } from '@/components/capture/pickMedia'
import { Avatar } from '@/components/people/Avatar'
import { Button } from '@/components/ui/Button'
import { Centre, Row } from '@/components/ui/layout'
import { ErrorText, Text } from '@/components/ui/Text'
import { accountApi } from '@/state/account/api'

export function AvatarPicker({ me }: { me: User }): ReactNode {
  const [uploadAvatar] = accountApi.useUploadAvatarMutation()
  const [removeAvatar] = accountApi.useRemoveAvatarMutation()
  const checking = me.avatarStatus === 'pending'
  // Profile setup has no socket yet to bring the verdict.
  accountApi.useMeQuery(undefined, { skip: !checking, pollingInterval: 2000 })

  async function choose(): Promise<void> {
    const picked = await pickMedia(['photo'])
    if (picked) await uploadAvatar(picked.uri).unwrap()
  }

  return (
    <Centre gap={12}>
      <Avatar person={{ handle: me.handle ?? '', avatarKey: me.avatarKey }} size={104} />
      {checking && (
        <Text size={14} tone="muted">
          Checking your photo…
        </Text>
      )}
      {me.avatarStatus === 'rejected' && (
        <ErrorText>That photo is against guidelines.</ErrorText>
      )}
      <Row gap={8}>
        <Button
          small
          look="quiet"
          label={me.avatarKey ? 'Change photo' : 'Add a photo (optional)'}
          onPress={choose}
        />
        {me.avatarKey && (
          <Button
            small
            look="quiet"
            label="Remove photo"
            onPress={() => removeAvatar().unwrap()}
          />
        )}
      </Row>
    </Centre>
  )
}
