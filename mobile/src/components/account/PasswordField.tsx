import { type ReactNode, useState } from 'react'
import type { FieldValues } from 'react-hook-form'
import { type BoundProps, FormField, NO_AUTOCORRECT } from '@/components/ui/Field'
import { Icon } from '@/components/ui/Icon'
import { Tap } from '@/components/ui/Tap'

type Props<Values extends FieldValues> = BoundProps<Values> & { isNew?: boolean }

export function PasswordField<Values extends FieldValues>({
  isNew,
  ...field
}: Props<Values>): ReactNode {
  const [shown, setShown] = useState(false)
  return (
    <FormField
      secureTextEntry={!shown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? 'At least 8 characters. A few unrelated words work well.' : undefined}
      returnKeyType="go"
      accessory={
        <Tap
          label={`${shown ? 'Hide' : 'Show'} ${field.label.toLowerCase()}`}
          onPress={() => setShown(!shown)}
          style={{ justifyContent: 'center' }}
        >
          <Icon name={shown ? 'eye-off' : 'eye'} tone="muted" />
        </Tap>
      }
      {...NO_AUTOCORRECT}
      {...field}
    />
  )
}
