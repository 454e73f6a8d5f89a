import type { Moment } from '@moments/core'
import type { ReactElement, ReactNode } from 'react'
import { Fade } from '@/components/media/Fade'
import { Icon } from '@/components/ui/Icon'
import { Box, Pill } from '@/components/ui/layout'
import { PagedList, type PagedListProps } from '@/components/ui/PagedList'
import { Picture } from '@/components/ui/Picture'
import { Tap } from '@/components/ui/Tap'
import { openMoment } from '@/lib/ui/navigation'
import { formatDay } from '@/lib/util/formatDay'

type Props = Omit<PagedListProps<Moment>, 'row' | 'columns'> & {
  below?: (moment: Moment) => ReactNode
}

export function MomentGrid({ below, ...rest }: Props): ReactNode {
  const tile = (moment: Moment): ReactElement => (
    <Box p={1}>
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
      {below?.(moment)}
    </Box>
  )
  return <PagedList columns={3} row={tile} {...rest} />
}
