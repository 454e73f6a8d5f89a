import type { NotificationPrefs } from '@moments/core'
import { type ReactNode, useState } from 'react'
import { SettingsLink } from '@/components/capture/SettingsLink'
import { LoadState } from '@/components/ui/LoadState'
import { Group } from '@/components/ui/layout'
import { MenuRow } from '@/components/ui/MenuRow'
import { SwitchRow } from '@/components/ui/SwitchRow'
import { ErrorText } from '@/components/ui/Text'
import { openAlarmSettings } from '@/lib/notices/systemNotices'
import { showErrorToast } from '@/lib/ui/toast'
import { accountApi } from '@/state/account/api'
import { requestNotices } from '@/state/notices/delivery'
import { useAppDispatch, useAppSelector } from '@/state/store'

const KINDS = [
  ['tics', 'A tic on your moment'],
  ['endingSoon', 'A moment about to end'],
  ['theme', "Today's theme"],
] as const

export function NoticeSwitches(): ReactNode {
  const dispatch = useAppDispatch()
  const query = accountApi.useNoticePrefsQuery()
  const [savePrefs] = accountApi.useSaveNoticePrefsMutation()
  const prefs = useAppSelector((state) => state.account.prefs)
  const allowed = useAppSelector((state) => state.device.mayNotify === true)
  const [asked, setAsked] = useState(false)

  async function change(kind: keyof NotificationPrefs, on: boolean): Promise<void> {
    if (!(await dispatch(requestNotices()))) return setAsked(true)
    await savePrefs({ body: { [kind]: on } }).unwrap()
  }

  if (!prefs) return <LoadState query={query} />
  return (
    <>
      <Group>
        {KINDS.map(([kind, label]) => (
          <SwitchRow
            key={kind}
            label={label}
            value={allowed && prefs[kind]}
            onChange={(on) => change(kind, on).catch(showErrorToast)}
          />
        ))}
        {allowed && openAlarmSettings && (
          <MenuRow
            chevron
            icon="clock"
            label="Allow on-time reminders"
            onPress={openAlarmSettings}
          />
        )}
      </Group>
      {asked && !allowed && (
        <>
          <ErrorText>Notifications are off for Moments on this phone.</ErrorText>
          <SettingsLink />
        </>
      )}
    </>
  )
}
