import { Text as BaseText, isWeb, type TextProps } from '@tamagui/core'
import type { ReactNode } from 'react'
import { MAX_FONT_SCALE, type Tone } from '@/lib/ui/theme'

type Props = TextProps & { size?: number; bold?: boolean; tone?: Tone; oneLine?: boolean }

const ONE_LINE = {
  overflow: 'hidden',
  textOverflow: 'ellipsis',
  whiteSpace: 'nowrap',
} as const

export function Text(props: Props): ReactNode {
  const { size = 16, bold, tone = 'color', oneLine, ...rest } = props
  return (
    <BaseText
      fontFamily={bold ? 'heading' : 'body'}
      fontSize={size}
      lineHeight={`${Math.round(size * 1.35)}px`}
      letterSpacing={size >= 20 ? -0.5 : 0}
      color={tone}
      {...(!isWeb && { maxFontSizeMultiplier: MAX_FONT_SCALE })}
      {...(oneLine && ONE_LINE)}
      {...rest}
    />
  )
}

export function Heading(props: Props): ReactNode {
  return <Text role="heading" aria-level={1} size={20} bold {...props} />
}

export function ErrorText({ children }: { children?: string | null }): ReactNode {
  return children ? (
    <Text role="alert" size={14} tone="danger">
      {children}
    </Text>
  ) : null
}

export function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <Heading aria-level={2} size={14} tone="muted" px={16} pt={16} pb={8}>
      {children}
    </Heading>
  )
}
