import { birthDate } from '@moments/core'
import { type ReactNode, useState } from 'react'
import { Button } from '@/components/ui/Button'
import { Field } from '@/components/ui/Field'
import { Box, Row } from '@/components/ui/layout'
import { ErrorText, Heading, Text } from '@/components/ui/Text'

const PARTS = [
  { label: 'Day', digits: 2 },
  { label: 'Month', digits: 2 },
  { label: 'Year', digits: 4 },
] as const

type Props = { today: string; onDone: (birthDate: string) => void }

/** Three labelled numbers, so no one has to guess an order, and nothing is filled in. */
export function BirthDateForm({ today, onDone }: Props): ReactNode {
  const [typed, setTyped] = useState({ Day: '', Month: '', Year: '' })
  const [error, setError] = useState<string>()

  function submit(): void {
    const date = [typed.Year, typed.Month, typed.Day]
      .map((part) => part.normalize('NFKC').trim().padStart(2, '0'))
      .join('-')
    if (birthDate.safeParse(date).success && date <= today) onDone(date)
    else setError('Enter a real date in numbers, with all four digits of the year.')
  }

  return (
    <>
      <Heading aria-level={2} size={24}>
        When were you born?
      </Heading>
      <Text tone="muted">Nobody else ever sees your birth date.</Text>
      <Row gap={12}>
        {PARTS.map(({ label, digits }) => (
          <Box key={label} flex={digits + 2}>
            <Field
              label={label}
              inputMode="numeric"
              maxLength={digits}
              value={typed[label]}
              onChangeText={(text) =>
                setTyped((before) => ({ ...before, [label]: text }))
              }
              onSubmitEditing={submit}
            />
          </Box>
        ))}
      </Row>
      <ErrorText>{error}</ErrorText>
      <Button label="Continue" onPress={submit} />
    </>
  )
}
