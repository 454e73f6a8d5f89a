import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { shallowEqual } from 'react-redux'
import { SendingCard } from '@/components/compose/SendingCard'
import { Banner } from '@/components/ui/Banner'
import { Button } from '@/components/ui/Button'
import { isOnItsWay } from '@/state/posting/outbox'
import { type Draft, selectOwnDrafts } from '@/state/posting/slice'
import { useAppSelector } from '@/state/store'

function DraftBanner({ draft }: { draft: Draft }): ReactNode {
  const { id, kind, failure, intent, staleKey } = draft
  if (staleKey)
    return (
      <Banner
        icon="rotate-ccw"
        title={`Taking your ${kind} back…`}
        detail="If it was published, it comes down as soon as Moments can be reached."
      />
    )
  return (
    intent === 'edit' && (
      <Banner
        icon={failure ? 'alert-circle' : 'edit-3'}
        tone={failure ? 'danger' : 'color'}
        title={`Your ${kind} is kept as a draft`}
        detail={failure ?? 'Open it to publish or discard it.'}
      >
        <Button small label="Open" onPress={() => router.push(`/draft/${id}`)} />
      </Banner>
    )
  )
}

/** Drafts that wait for their owner, then the cards of those on their way, newest first. */
export function DraftBanners(): ReactNode {
  const drafts = useAppSelector(selectOwnDrafts, shallowEqual)
  const onTheirWay = drafts.filter(isOnItsWay).reverse()
  return (
    <>
      {drafts
        .filter((draft) => !isOnItsWay(draft))
        .map((draft) => (
          <DraftBanner key={draft.id} draft={draft} />
        ))}
      {onTheirWay.map((draft) => (
        <SendingCard key={draft.id} draft={draft} />
      ))}
    </>
  )
}
