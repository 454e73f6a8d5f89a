import type { TicLevel } from '@moments/core'
import { notificationAsync } from 'expo-haptics'
import { memo, type ReactNode, useCallback, useEffect } from 'react'
import { openSheet } from '@/components/sheets/sheet'
import { useIsScreenActive } from '@/hooks/useIsScreenActive'
import { selectOutage } from '@/state/device/slice'
import { useAppDispatch, useAppSelector } from '@/state/store'
import { giveTic } from '@/state/tics/giveTic'
import { describeTic } from './describeTic'
import { HoldBubble } from './HoldBubble'
import { HoldButton } from './HoldButton'
import { LevelChooser } from './LevelChooser'
import { useHold } from './useHold'

type Props = {
  momentId: string
  given: TicLevel | null
  /** Reports the level that releasing now would give. */
  onPreview: (level: TicLevel | null) => void
}

export const Smiley = memo(function Smiley(props: Props): ReactNode {
  const { momentId, given, onPreview } = props
  const dispatch = useAppDispatch()
  const enabled = !useAppSelector(selectOutage) && !given
  const screenActive = useIsScreenActive()

  const onGive = useCallback(
    (id: string, level: TicLevel) => {
      void notificationAsync()
      void dispatch(giveTic(id, level))
    },
    [dispatch]
  )
  const hold = useHold({
    testId: 'smiley',
    momentId: enabled && screenActive ? momentId : null,
    onLevel: onPreview,
    onGive,
  })
  const { phase, heldMs, drift } = hold

  useEffect(() => () => onPreview(null), [onPreview])

  const chooseLevel = (): void =>
    openSheet('Give time', <LevelChooser onChoose={(level) => onGive(momentId, level)} />)

  return (
    <HoldButton
      label={given ? `You gave ${describeTic(given)}` : 'Give time'}
      hold={hold}
      face={given}
      enabled={enabled}
      onActivate={chooseLevel}
    >
      <HoldBubble phase={phase} heldMs={heldMs} drift={drift} />
    </HoldButton>
  )
})
