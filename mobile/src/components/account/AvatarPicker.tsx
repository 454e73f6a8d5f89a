import type { User } from '@moments/core'
import { Image } from 'expo-image'
import type { ReactNode } from 'react'
import { pickMedia } from '@/components/capture/pickMedia'
import { Avatar } from '@/components/people/Avatar'
import { PolicyLink } from '@/components/people/PolicyLink'
import { Button } from '@/components/ui/Button'
import { Centre, Row } from '@/components/ui/layout'
import { ErrorText, Text } from '@/components/ui/Text'

const SIZE = 104

/** What Save will do with the avatar. */
export type AvatarChoice = 'keep' | 'remove' | { uri: string }

type Props = { me: User; choice: AvatarChoice; onChoose: (choice: AvatarChoice) => void }

export function AvatarPicker({ me, choice, onChoose }: Props): ReactNode {
  const picked = typeof choice === 'object' ? choice : null
  const avatarKey = choice === 'keep' ? me.avatarKey : null
  const status = choice === 'keep' ? me.avatarStatus : null
  const hasPhoto = Boolean(picked || avatarKey || status === 'pending')

  async function choose(): Promise<void> {
    const photo = await pickMedia(['photo'])
    if (photo) onChoose({ uri: photo.uri })
  }

  return (
    <Centre gap={12}>
      {picked ? (
        <Image
          accessibilityLabel="Your new photo"
          source={picked}
          cachePolicy="none"
          style={{ width: SIZE, height: SIZE, borderRadius: SIZE }}
        />
      ) : (
        <Avatar person={{ handle: me.handle ?? '', avatarKey }} size={SIZE} />
      )}
      {status === 'pending' && (
        <Text size={14} tone="muted">
          Checking your photo…
        </Text>
      )}
      {status === 'rejected' && (
        <Centre>
          <ErrorText>That photo is against guidelines.</ErrorText>
          <PolicyLink to="/guidelines" />
        </Centre>
      )}
      <Row gap={8} flexWrap="wrap" justify="center">
        <Button
          small
          look="quiet"
          label={hasPhoto ? 'Change photo' : 'Add a photo (optional)'}
          onPress={choose}
        />
        {hasPhoto && (
          <Button
            small
            look="quiet"
            label="Remove photo"
            onPress={() => onChoose('remove')}
          />
        )}
      </Row>
    </Centre>
  )
}
