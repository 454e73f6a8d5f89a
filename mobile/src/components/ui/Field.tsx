import type { ComponentType, ReactNode, Ref } from 'react'
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form'
import { TextInput, type TextInputProps } from 'react-native'
import { FONTS, MAX_FONT_SCALE, usePalette } from '@/lib/ui/theme'
import { Box } from './layout'
import { ErrorText, Text } from './Text'

type Props = TextInputProps & {
  /** A control inside the field's right end. */
  accessory?: ReactNode
  label: string
  hint?: string
  error?: string
  ref?: Ref<TextInput>
  Input?: ComponentType<TextInputProps>
}

export function Field(props: Props): ReactNode {
  const { label, hint, error, accessory, Input = TextInput, ...input } = props
  const palette = usePalette()
  return (
    <Box gap={6}>
      <Text size={14} bold aria-hidden>
        {label}
      </Text>
      <Box justify="center">
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={palette.muted}
          style={{
            minHeight: 52,
            padding: 14,
            paddingRight: accessory ? 52 : 14,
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
        {accessory && (
          <Box position="absolute" right={4}>
            {accessory}
          </Box>
        )}
      </Box>
      <ErrorText>{error}</ErrorText>
      {hint && !error && (
        <Text size={13} tone="muted">
          {hint}
        </Text>
      )}
    </Box>
  )
}

/** For handles, codes and passwords, which a keyboard must not improve. */
export const NO_AUTOCORRECT = { autoCapitalize: 'none', autoCorrect: false } as const

export type BoundProps<Values extends FieldValues> = Props & {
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
