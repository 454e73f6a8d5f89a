import { TAGLINE } from '@moments/core'
import { Image } from 'expo-image'
import { router } from 'expo-router'
import { type ReactNode, useEffect, useState } from 'react'
import { IssuerButtons } from '@/components/account/IssuerButtons'
import { LinkIntro } from '@/components/account/LinkIntro'
import { SuspensionNotice } from '@/components/account/SuspensionNotice'
import { Button } from '@/components/ui/Button'
import { Box, Centre } from '@/components/ui/layout'
import { Screen, ScrollBody } from '@/components/ui/Screen'
import { Heading, Text } from '@/components/ui/Text'
import { forgetLink, pendingLink } from '@/lib/auth/pendingLink'
import { takeSplashChoice } from '@/lib/ui/splash'

export default function Welcome(): ReactNode {
  const [link, setLink] = useState(pendingLink)
  useEffect(() => {
    const choice = takeSplashChoice()
    if (choice) router.push(choice)
  }, [])
  function dropLink(): void {
    forgetLink()
    setLink(null)
  }
  return (
    <Screen>
      <ScrollBody>
        <SuspensionNotice />
        <Centre grow={1} gap={12}>
          <Image
            accessibilityLabel=""
            source={require('../../../assets/logo.svg')}
            style={{ width: 140, height: 140 }}
          />
          {link ? (
            <LinkIntro link={link} onDrop={dropLink} />
          ) : (
            <>
              <Heading size={44}>Moments</Heading>
              <Text size={18} tone="muted" text="center" maxW={300}>
                {TAGLINE}
              </Text>
            </>
          )}
        </Centre>
        <Box gap={12}>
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
