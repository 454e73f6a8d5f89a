import { zodResolver } from '@hookform/resolvers/zod'
import { REPORT_REASONS, type ReportBody, reportBody } from '@moments/core'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useController, useForm } from 'react-hook-form'
import { SheetInput } from '@/components/sheets/SheetInput'
import { closeSheet } from '@/components/sheets/sheet'
import { Button } from '@/components/ui/Button'
import { FormField } from '@/components/ui/Field'
import { Icon } from '@/components/ui/Icon'
import { Box, Row } from '@/components/ui/layout'
import { Tap } from '@/components/ui/Tap'
import { ErrorText, Text } from '@/components/ui/Text'
import { showToast } from '@/lib/ui/toast'
import { peopleApi } from '@/state/people/api'
import { PolicyLink } from './PolicyLink'

export function ReportForm(
  subject: Pick<ReportBody, 'targetUserId' | 'momentId'>
): ReactNode {
  const { control, handleSubmit } = useForm<ReportBody>({
    resolver: zodResolver(reportBody),
    defaultValues: { ...subject, note: '' },
  })
  const { field, fieldState } = useController({ control, name: 'reason' })
  const [sendReport] = peopleApi.useSendReportMutation()
  const send = handleSubmit(async (body) => {
    await sendReport({ body }).unwrap()
    closeSheet()
    showToast('Report sent. A moderator will look at it.', () =>
      router.navigate('/reports')
    )
  })
  return (
    <Box px={16} gap={12}>
      <Box role="radiogroup" aria-label="Reason">
        {REPORT_REASONS.map((reason) => {
          const chosen = field.value === reason
          return (
            <Tap
              key={reason}
              role="radio"
              aria-checked={chosen}
              style={{ gap: 14 }}
              onPress={() => field.onChange(reason)}
            >
              <Icon
                name={chosen ? 'check-circle' : 'circle'}
                tone={chosen ? 'link' : 'muted'}
              />
              <Text bold={chosen} textTransform="capitalize">
                {reason}
              </Text>
            </Tap>
          )
        })}
      </Box>
      <ErrorText>{fieldState.error?.message}</ErrorText>
      <FormField
        control={control}
        name="note"
        label="Note (optional)"
        multiline
        Input={SheetInput}
      />
      <Row>
        <Text flex={1} size={13} tone="muted">
          They are not told who reported them.
        </Text>
        <PolicyLink to="/guidelines" />
      </Row>
      <Button label="Send report" onPress={send} />
    </Box>
  )
}
