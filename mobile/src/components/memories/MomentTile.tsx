import type { Moment } from '@moments/core'
import type { ReactNode } from 'react'
import { Fade } from '@/components/media/Fade'
import { Icon } from '@/components/ui/Icon'
import { Pill } from '@/components/ui/layout'
import { Picture } from '@/components/ui/Picture'
import { Tap } from '@/components/ui/Tap'
import { openMoment } from '@/lib/ui/navigation'
import { formatDay } from '@/lib/util/formatDay'

export function MomentTile({ moment }: { moment: Moment }): ReactNode {
  return (
    <Tap
      role="link"
      label={`Open the ${moment.kind} from ${formatDay(moment.createdAt)}`}
      style={{ aspectRatio: 1 }}
      onPress={() => openMoment(moment.id)}
    >
      <Fade moment={moment} giftMinutes={0}>
        <Picture mediaKey={moment.thumbKey} blurhash={moment.placeholder} />
      </Fade>
      {moment.kind === 'peek' && (
        <Pill position="absolute" t={6} r={6}>
          <Icon name="video" size={14} tone="snow" />
        </Pill>
      )}
    </Tap>
  )
}
