import type { Moment, UploadProgress } from '@moments/core'
import type { ReactNode } from 'react'
import { Icon } from '@/components/ui/Icon'
import { Pill } from '@/components/ui/layout'
import { Text } from '@/components/ui/Text'
import { progressApi } from '@/state/posting/progress'
import { selectDraftOf } from '@/state/posting/slice'
import { useAppSelector } from '@/state/store'
import { LocalMedia } from './LocalMedia'
import { ProgressBar } from './ProgressBar'

function describe({ state, percent }: UploadProgress): string {
  if (state === 'waiting') return 'Waiting its turn'
  if (state === 'retrying') return 'A snag on our side. Trying again'
  return percent === null ? 'Getting it ready' : `Getting it ready · ${percent}%`
}

/** Stands in for media that the server has yet to make: the draft's picture, and how far it is. */
export function PendingMedia({ moment }: { moment: Moment }): ReactNode {
  const draft = useAppSelector((state) => selectDraftOf(state, moment.id))
  const isInQueue = moment.status === 'pending' && !moment.held
  const { data } = progressApi.useUploadProgressQuery(undefined, { skip: !isInQueue })
  const progress = isInQueue ? data?.[moment.id] : undefined
  return (
    <>
      {draft ? (
        <LocalMedia draft={draft} stillAt={draft.trim?.startSec ?? 0} />
      ) : (
        <Icon name={moment.kind === 'peek' ? 'film' : 'image'} size={40} tone="muted" />
      )}
      {progress && (
        <Pill position="absolute" l={12} b={16} maxW="90%">
          <Text size={13} tone="snow" shrink={1}>
            {describe(progress)}
          </Text>
        </Pill>
      )}
      {typeof progress?.percent === 'number' && (
        <ProgressBar label="Getting it ready" percent={progress.percent} />
      )}
    </>
  )
}
