import type { ReactNode } from 'react'
import { type Action, useAction } from '@/hooks/useAction'
import { Icon, type IconName } from './Icon'
import { Centre } from './layout'
import { Tap } from './Tap'

type Props = {
  label: string
  icon: IconName
  onPress: Action
  overMedia?: boolean
  disabled?: boolean
}

export function IconButton({ icon, onPress, overMedia, ...rest }: Props): ReactNode {
  const [run] = useAction(onPress)
  return (
    <Tap onPress={run} style={{ justifyContent: 'center' }} {...rest}>
      {overMedia ? (
        <Centre w={32} h={32} rounded={16} backgroundColor="scrim">
          <Icon name={icon} size={16} tone="snow" />
        </Centre>
      ) : (
        <Icon name={icon} size={26} />
      )}
    </Tap>
  )
}
