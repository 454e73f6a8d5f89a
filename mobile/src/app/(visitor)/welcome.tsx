import { Image } from 'expo-image'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { IssuerButtons } from '@/components/account/IssuerButtons'
import { Button } from '@/components/ui/Button'
import { Box, Centre } from '@/components/ui/layout'
import { Screen, ScrollBody } from '@/components/ui/Screen'
import { Heading, Text } from '@/components/ui/Text'
import { useAppSelector } from '@/state/store'

export default function Welcome(): ReactNode {
  const followingLink = useAppSelector((state) => state.account.destination !== null)
  return (
    <Screen>
      <ScrollBody>
        <Centre grow={1} gap={12}>
          <Image
            accessibilityLabel=""
            source={require('../../../assets/logo.svg')}
            style={{ width: 140, height: 140 }}
          />
          <Heading size={44}>Moments</Heading>
          <Text size={18} tone="muted" text="center" maxW={300}>
            Photos that live for a day, unless friends give them more time.
          </Text>
        </Centre>
        <Box gap={12}>
          {followingLink && (
            <Text bold text="center">
              Sign in to open your link.
            </Text>
          )}
          <Button label="Create an account" onPress={() => router.push('/join')} />
          <Button
            look="quiet"
            label="Sign in with a password"
            onPress={() => router.push('/sign-in')}
          />
          <IssuerButtons />
        </Box>
      </ScrollBody>
    </Screen>
  )
}
