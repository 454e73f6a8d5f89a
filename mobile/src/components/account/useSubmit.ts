import { useRef } from 'react'
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form'
import { toAppError } from '@/lib/server/http'

/**
 * Sends a valid form, once at a time. The server's refusal goes beside the field that it
 * names, or else on the form as a whole.
 */
export function useSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  send: (values: Values) => Promise<unknown>
): () => Promise<void> {
  const sending = useRef(false)
  const submit = form.handleSubmit((values) =>
    send(values).catch((error) => {
      const { field = '', message } = toAppError(error)
      const name = field.replace('credential.', '')
      form.setError(name in values ? (name as Path<Values>) : 'root', { message })
    })
  )
  return async () => {
    if (sending.current) return
    sending.current = true
    await submit()
    sending.current = false
  }
}
