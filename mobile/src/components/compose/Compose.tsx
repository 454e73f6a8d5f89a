import { defaultAudience, isAdult, overlayText } from '@moments/core'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { Button } from '@/components/ui/Button'
import { Group } from '@/components/ui/layout'
import { Screen, ScrollBody } from '@/components/ui/Screen'
import { ErrorText, Text } from '@/components/ui/Text'
import { useOpenTheme } from '@/hooks/useAccount'
import { serverNow } from '@/lib/server/serverClock'
import { goHome } from '@/lib/ui/navigation'
import type { AppState } from '@/state/base/types'
import { publishDraft } from '@/state/posting/publish'
import { type Draft, draftEdited } from '@/state/posting/slice'
import { useAppDispatch, useAppSelector } from '@/state/store'
import { AudienceChoice } from './AudienceChoice'
import { DraftPreview } from './DraftPreview'
import { canTrim } from './moveTrim'
import { OverlayField } from './OverlayField'
import { ThemeSwitch } from './ThemeSwitch'
import { useLeavePrompt } from './useLeavePrompt'

/** The theme carries the server's own date. An old one can only make someone seem younger. */
function selectIsAdult({ account: { user, theme } }: AppState): boolean {
  const today = theme?.date ?? new Date(serverNow()).toISOString().slice(0, 10)
  return user !== null && isAdult(user.birthDate, today)
}

/** The field comes first, where no keyboard can cover it, and the audience before any scrolling. */
export function Compose({ draft }: { draft: Draft }): ReactNode {
  const dispatch = useAppDispatch()
  const theme = useOpenTheme()
  const answersToday = draft.themeId === theme?.id
  const usualAudience = defaultAudience(useAppSelector(selectIsAdult))
  const audience = draft.audience ?? usualAudience
  const edit = (change: Partial<Draft>): void =>
    void dispatch(draftEdited({ ...change, id: draft.id }))
  const textError = overlayText.safeParse(draft.overlayText).error?.issues[0]?.message

  function publish(): void {
    goHome()
    void dispatch(publishDraft(draft.id, audience))
  }

  return (
    <Screen
      title={`New ${draft.kind}`}
      onBack={useLeavePrompt(draft.id)}
      action={
        <Button small label="Publish" disabled={Boolean(textError)} onPress={publish} />
      }
    >
      <ScrollBody>
        <ErrorText>{draft.failure}</ErrorText>
        {draft.kind === 'peek' && (
          <OverlayField draft={draft} error={textError} onChange={edit} />
        )}
        <AudienceChoice
          draft={draft}
          audience={audience}
          onChange={(chosen) => edit({ audience: chosen })}
        />
        <DraftPreview draft={draft} />
        {canTrim(draft) && (
          <Button
            small
            look="quiet"
            icon="scissors"
            label={draft.trim ? 'Trim again' : 'Trim'}
            onPress={() => router.replace(`/draft/${draft.id}/trim`)}
          />
        )}
        {draft.kind === 'peek' && draft.seconds === null && (
          <Text size={14} tone="muted">
            This device can't trim this clip. If it is over a minute long, its first
            minute is published.
          </Text>
        )}
        {theme && (
          <Group>
            <ThemeSwitch value={answersToday} onChange={(themeId) => edit({ themeId })} />
          </Group>
        )}
        {draft.themeId && !answersToday && (
          <Text size={14} tone="muted">
            The theme that this answered has passed, so it will have no badge.
          </Text>
        )}
      </ScrollBody>
    </Screen>
  )
}
