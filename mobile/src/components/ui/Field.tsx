import type { ComponentType, ReactNode, Ref } from 'react'
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form'
import { TextInput, type TextInputProps } from 'react-native'
import { FONTS, usePalette } from '@/lib/ui/theme'
import { Box } from './layout'
import { ErrorText, Text } from './Text'

type Props = TextInputProps & {
  label: string
  hint?: string
  error?: string
  ref?: Ref<TextInput>
  Input?: ComponentType<TextInputProps>
}

export function Field(props: Props): ReactNode {
  const { label, hint, error, Input = TextInput, ...input } = props
  const palette = usePalette()
  return (
    <Box gap={6}>
      <Text size={14} bold aria-hidden>
        {label}
      </Text>
      <Input
        aria-label={label}
        accessibilityHint={error ?? hint}
        placeholderTextColor={palette.muted}
        style={{
          minHeight: 52,
          padding: 14,
          borderRadius: 14,
          borderWidth: 1,
          borderColor: error ? palette.danger : palette.line,
          outlineColor: error ? palette.danger : palette.accent,
          backgroundColor: palette.surface,
          color: palette.color,
          fontFamily: FONTS.regular,
          fontSize: 16,
        }}
        {...input}
      />
      <ErrorText>{error}</ErrorText>
      {hint && !error && (
        <Text size={13} tone="muted">
          {hint}
        </Text>
      )}
    </Box>
  )
}

/** For handles, sign-in names and passwords, which a keyboard must not improve. */
export const NO_AUTOCORRECT = { autoCapitalize: 'none', autoCorrect: false } as const

type BoundProps<Values extends FieldValues> = Props & {
  control: Control<Values>
  name: Path<Values>
}

export function FormField<Values extends FieldValues>({
  control,
  name,
  ...rest
}: BoundProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name })
  return (
    <Field
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
      {...rest}
    />
  )
}
