import { describeLink, type SharedLink, WHAT_A_TIC_IS } from '@moments/core'
import type { ReactNode } from 'react'
import { Tap } from '@/components/ui/Tap'
import { Heading, Text } from '@/components/ui/Text'
import { accountApi } from '@/state/account/api'

type Props = { link: SharedLink; onDrop: () => void }

/** Says whose link signing in will open, in the words of the page that the server wrote for it. */
export function LinkIntro({ link, onDrop }: Props): ReactNode {
  const preview = accountApi.useLinkPreviewQuery({ query: { path: link.path } })
  const { title, detail } = describeLink(preview.currentData ?? null)
  return (
    <>
      <Heading size={28} text="center" maxW="100%">
        {title}
      </Heading>
      <Text size={18} text="center">
        {detail}
      </Text>
      <Text tone="muted" text="center" maxW={300}>
        {WHAT_A_TIC_IS}
      </Text>
      <Tap onPress={onDrop}>
        <Text size={14} tone="link">
          Not your link?
        </Text>
      </Tap>
    </>
  )
}
