import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { Banner } from '@/components/ui/Banner'
import { Button } from '@/components/ui/Button'
import { Box } from '@/components/ui/layout'
import { useMe } from '@/hooks/useAccount'
import { useAppSelector } from '@/state/store'

export function DraftBanners(): ReactNode {
  const { byId, progress } = useAppSelector((state) => state.drafts)
  const me = useMe()
  return Object.values(byId)
    .filter(({ ownerId }) => ownerId === me?.id)
    .map(({ id, kind, failure }) => {
      const percent = progress[id]
      return percent === undefined ? (
        <Banner
          key={id}
          icon={failure ? 'alert-circle' : 'edit-3'}
          tone={failure ? 'danger' : 'color'}
          title={`Your ${kind} is kept as a draft`}
          detail={failure ?? 'It has not been published.'}
        >
          <Button small label="Open" onPress={() => router.push(`/draft/${id}`)} />
        </Banner>
      ) : (
        <Banner
          key={id}
          icon="upload"
          title={`Uploading your ${kind}…`}
          detail={`${percent}%`}
        >
          <Box
            aria-hidden
            w={80}
            h={6}
            mr={8}
            rounded={3}
            overflow="hidden"
            backgroundColor="line"
          >
            <Box h={6} backgroundColor="accent" style={{ width: `${percent}%` }} />
          </Box>
        </Banner>
      )
    })
}
