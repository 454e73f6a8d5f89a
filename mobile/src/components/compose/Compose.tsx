import { MAX_OVERLAY_LENGTH, overlayText, visibleLength } from '@moments/core'
import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { SheetRow } from '@/components/sheets/SheetRow'
import { closeSheet, openSheet } from '@/components/sheets/sheet'
import { Button } from '@/components/ui/Button'
import { Field } from '@/components/ui/Field'
import { Icon } from '@/components/ui/Icon'
import { Group, Row } from '@/components/ui/layout'
import { Screen, ScrollBody } from '@/components/ui/Screen'
import { ErrorText, Text } from '@/components/ui/Text'
import { useOpenTheme } from '@/hooks/useAccount'
import { goBack, goHome } from '@/lib/ui/navigation'
import { discardDraft, publishDraft } from '@/state/posting/publish'
import { type Draft, draftEdited } from '@/state/posting/slice'
import { useAppDispatch } from '@/state/store'
import { audienceOf } from './audience'
import { DraftPreview } from './DraftPreview'
import { Mentions } from './Mentions'
import { ThemeSwitch } from './ThemeSwitch'

export function Compose({ draft }: { draft: Draft }): ReactNode {
  const dispatch = useAppDispatch()
  const answersToday = draft.themeId === useOpenTheme()?.id
  const [firstText] = useState(draft.overlayText)
  const edit = (change: Partial<Draft>): void =>
    void dispatch(draftEdited({ ...change, id: draft.id }))
  const textError = overlayText.safeParse(draft.overlayText).error?.issues[0]?.message
  const count = `${visibleLength(draft.overlayText)} / ${MAX_OVERLAY_LENGTH}`

  function publish(): void {
    goHome()
    void dispatch(publishDraft(draft))
  }

  function leave(keep: boolean): void {
    closeSheet()
    if (keep) goHome()
    else {
      goBack()
      void dispatch(discardDraft(draft))
    }
  }
  const ways = (
    <>
      <SheetRow label="Keep as a draft" icon="edit-3" onPress={() => leave(true)} />
      <SheetRow danger label="Discard" icon="trash-2" onPress={() => leave(false)} />
    </>
  )

  return (
    <Screen
      title={`New ${draft.kind}`}
      onBack={() => openSheet('Leave without publishing?', ways)}
      action={
        <Button small label="Publish" disabled={Boolean(textError)} onPress={publish} />
      }
    >
      <ScrollBody>
        <ErrorText>{draft.failure}</ErrorText>
        <DraftPreview draft={draft} />
        {draft.trim && (
          <Button
            small
            look="quiet"
            icon="scissors"
            label="Trim again"
            onPress={() => router.replace(`/draft/${draft.id}/trim`)}
          />
        )}
        {draft.kind === 'peek' && (
          <>
            <Field
              multiline
              label="Text on top"
              defaultValue={firstText}
              onChangeText={(text) => edit({ overlayText: text })}
              hint={count}
              error={textError && `${count}. ${textError}`}
            />
            <Mentions
              mentioned={draft.mentioned}
              onChange={(mentioned) => edit({ mentioned })}
            />
          </>
        )}
        <Group>
          <Row p={16} gap={12}>
            <Icon name="eye" tone="muted" />
            <Text flex={1} size={14}>
              {audienceOf(draft)}
            </Text>
          </Row>
          <ThemeSwitch value={answersToday} onChange={(themeId) => edit({ themeId })} />
        </Group>
        {draft.themeId && !answersToday && (
          <Text size={14} tone="muted">
            The theme that this answered has passed, so it will have no badge.
          </Text>
        )}
      </ScrollBody>
    </Screen>
  )
}
