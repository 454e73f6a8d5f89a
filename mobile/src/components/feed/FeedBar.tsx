import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { ProfileButton } from '@/components/people/ProfileButton'
import { IconButton } from '@/components/ui/IconButton'
import { Row } from '@/components/ui/layout'
import { Heading } from '@/components/ui/Text'

export function FeedBar(): ReactNode {
  return (
    <Row minH={56} pl={16} pr={8} gap={6}>
      <Heading size={25} flex={1}>
        Moments
      </Heading>
      <IconButton label="Camera" icon="camera" onPress={() => router.push('/camera')} />
      <IconButton
        label="Memories"
        icon="archive"
        onPress={() => router.push('/memories')}
      />
      <ProfileButton />
    </Row>
  )
}
