import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { Icon } from '@/components/ui/Icon'
import { Box, Centre, Row } from '@/components/ui/layout'
import { Spinner } from '@/components/ui/Spinner'
import { Text } from '@/components/ui/Text'
import { UNREACHABLE } from '@/lib/server/http'
import { cancelPublishing } from '@/state/posting/publish'
import type { Activity, Draft } from '@/state/posting/slice'
import { useAppDispatch, useAppSelector } from '@/state/store'
import { DraftFrame } from './DraftFrame'
import { LocalMedia } from './LocalMedia'
import { ProgressBar } from './ProgressBar'

function describe({ claimed }: Draft, activity?: Activity): [string, string?] {
  if (activity?.stage === 'sending') return ['Sending…', `${activity.percent}%`]
  if (activity?.stage !== 'waiting') return ['Preparing…']
  if (claimed) return ['Waiting to hear back', 'It may be live already.']
  const { reason } = activity
  return [
    'Waiting to send',
    reason === UNREACHABLE ? 'It goes out once Moments can be reached.' : reason,
  ]
}

/** A post on its way, with its picture where its card will have it. Cancel is above, always in view. */
export function SendingCard({ draft }: { draft: Draft }): ReactNode {
  const dispatch = useAppDispatch()
  const activity = useAppSelector((state) => state.drafts.activity[draft.id])
  const [headline, detail] = describe(draft, activity)
  return (
    <View role="group" aria-label={`Your ${draft.kind}, on its way`}>
      <Row px={16} py={8} gap={12}>
        <Centre w={45} h={45} rounded={23} backgroundColor="surface">
          {activity?.stage === 'waiting' ? <Icon name="cloud-off" /> : <Spinner />}
        </Centre>
        <Box flex={1}>
          <Text bold aria-live="polite">
            {headline}
          </Text>
          {detail && (
            <Text size={13} tone="muted">
              {detail}
            </Text>
          )}
        </Box>
        <Button
          small
          look="quiet"
          label="Cancel"
          onPress={() => void dispatch(cancelPublishing(draft.id))}
        />
      </Row>
      <Box mb={16}>
        <DraftFrame draft={draft}>
          <LocalMedia draft={draft} stillAt={draft.trim?.startSec ?? 0} />
          {activity?.stage === 'sending' && (
            <ProgressBar label="Sending" percent={activity.percent} />
          )}
        </DraftFrame>
      </Box>
    </View>
  )
}
