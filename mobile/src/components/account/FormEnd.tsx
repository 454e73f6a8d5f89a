import type { ReactNode } from 'react'
import type { FieldErrors } from 'react-hook-form'
import { Button } from '@/components/ui/Button'
import { ErrorText } from '@/components/ui/Text'

type Props = { errors: FieldErrors; label: string; onSubmit: () => Promise<void> }

/** A refusal that belongs to no field, and the form's button. */
export function FormEnd({ errors, label, onSubmit }: Props): ReactNode {
  return (
    <>
      <ErrorText>{errors.root?.message}</ErrorText>
      <Button label={label} onPress={onSubmit} />
    </>
  )
}
