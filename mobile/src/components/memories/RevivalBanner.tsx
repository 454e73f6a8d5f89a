import { REVIVAL_WEEKDAY } from '@moments/core'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { Banner } from '@/components/ui/Banner'
import { Button } from '@/components/ui/Button'
import { BY_POSTING, memoriesApi } from '@/state/memories/api'
import { selectListedMoments } from '@/state/moments/api'
import { useAppSelector } from '@/state/store'

/** On a Thursday, until a memory has been brought back. On other days it asks the server nothing. */
export function RevivalBanner(): ReactNode {
  // The theme's date is the server's.
  const isThursday = useAppSelector(
    ({ account }) => new Date(account.theme?.date ?? '').getUTCDay() === REVIVAL_WEEKDAY
  )
  const { currentData } = memoriesApi.useMemoriesInfiniteQuery(BY_POSTING, {
    skip: !isThursday,
  })
  const hasOne = useAppSelector((state) =>
    selectListedMoments(state, currentData, 'expired').some(
      (memory) => !memory.underReview
    )
  )
  if (!hasOne || currentData?.pages[0]?.revival !== 'available') return null
  return (
    <Banner
      icon="rotate-ccw"
      title="It's Thursday"
      detail="One memory can come back for a day."
    >
      <Button
        small
        look="quiet"
        label="Choose one"
        onPress={() => router.push('/memories')}
      />
    </Banner>
  )
}
