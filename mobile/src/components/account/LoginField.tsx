import type { ReactNode } from 'react'
import type { FieldValues } from 'react-hook-form'
import { type BoundProps, FormField, NO_AUTOCORRECT } from '@/components/ui/Field'

/** The handle, where a password manager should fill it in. */
export function LoginField<Values extends FieldValues>(
  field: Omit<BoundProps<Values>, 'label'>
): ReactNode {
  return (
    <FormField
      label="Handle"
      autoComplete="username"
      returnKeyType="next"
      {...NO_AUTOCORRECT}
      {...field}
    />
  )
}
