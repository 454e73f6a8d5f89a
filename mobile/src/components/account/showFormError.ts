import type { FieldValues, Path, UseFormReturn } from 'react-hook-form'
import { toAppError } from '@/lib/server/http'

/** Puts the server's message beside the field that it names, or else on the form as a whole. */
export function showFormError<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  error: unknown
): void {
  const { field = '', message } = toAppError(error)
  const name = field.replace('credential.', '')
  form.setError(name in form.getValues() ? (name as Path<Values>) : 'root', { message })
}
