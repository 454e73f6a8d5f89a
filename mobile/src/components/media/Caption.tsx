import type { Person } from '@moments/core'
import { type ReactNode, useState } from 'react'
import { Text as PlainText, StyleSheet, useWindowDimensions, View } from 'react-native'
import { SheetRow } from '@/components/sheets/SheetRow'
import { closeSheet, openSheet } from '@/components/sheets/sheet'
import { Pill, Row } from '@/components/ui/layout'
import { Tap, type TapProps } from '@/components/ui/Tap'
import { Text } from '@/components/ui/Text'
import { openPerson } from '@/lib/ui/navigation'
import { FONTS, MAX_FONT_SCALE } from '@/lib/ui/theme'
import {
  FOOTER_HEIGHT,
  fitCaption,
  HEADER_HEIGHT,
  lineHeightOf,
  MENTION_GAP,
} from './fitCaption'

type Props = { overlayText: string | null; mentioned: Person[] }

function WholeCaption({ overlayText, mentioned }: Props): ReactNode {
  return (
    <>
      {overlayText ? <Text p={16}>{overlayText}</Text> : null}
      {mentioned.map(({ id, handle }) => (
        <SheetRow
          key={id}
          label={`@${handle}`}
          icon="user"
          onPress={() => {
            closeSheet()
            openPerson(id)
          }}
        />
      ))}
    </>
  )
}

function Chip({ words, ...tap }: TapProps & { words: string }): ReactNode {
  return (
    <Tap {...tap}>
      <Pill shrink={1} minW={0}>
        <Text bold size={14} tone="snow" shrink={1} oneLine>
          {words}
        </Text>
      </Pill>
    </Tap>
  )
}

function FittedCaption({ overlayText, mentioned }: Props): ReactNode {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE)
  const [room, setRoom] = useState({ width: 358, height: 268 })
  const handles = mentioned.map(({ handle }) => handle)
  const fit = fitCaption(overlayText ?? '', handles, { ...room, fontScale })
  const showAll = (): void =>
    openSheet(
      'On this peek',
      <WholeCaption overlayText={overlayText} mentioned={mentioned} />
    )

  const unnamed = [...mentioned]
  const rows = fit.rows.map((count) => unnamed.splice(0, count))
  const moreWords = `${fit.beside ? '@' : '+'}${unnamed.length}`
  const more = unnamed.length > 0 && (
    <Chip label={`${moreWords}, all mentions`} words={moreWords} onPress={showAll} />
  )
  const words = overlayText ? (
    <Pill shrink={1} minW={0} maxW="100%" px={12} pointerEvents="none">
      {/* Tamagui's text ignores a number of lines in a browser. */}
      <PlainText
        numberOfLines={fit.lines}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.words, { fontSize: fit.size, lineHeight: lineHeightOf(fit.size) }]}
      >
        {overlayText}
      </PlainText>
    </Pill>
  ) : null

  return (
    <View
      testID="caption"
      style={styles.room}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout)}
    >
      <Row justify="center" gap={MENTION_GAP} pointerEvents="box-none">
        {words && fit.tight ? (
          <Tap style={styles.shrinks} onPress={showAll}>
            {words}
          </Tap>
        ) : (
          words
        )}
        {fit.beside && more}
      </Row>
      {rows.map((people) => (
        <Row
          key={people[0]?.id}
          justify="center"
          gap={MENTION_GAP}
          pointerEvents="box-none"
        >
          {people.map(({ id, handle }) => (
            <Chip
              key={id}
              role="link"
              words={`@${handle}`}
              style={styles.shrinks}
              onPress={() => openPerson(id)}
            />
          ))}
          {people === rows.at(-1) && more}
        </Row>
      ))}
    </View>
  )
}

/** The text and mentions on top of a peek, kept between its buttons and its timeline. */
export function Caption({ overlayText, mentioned }: Props): ReactNode {
  if (!overlayText && mentioned.length === 0) return null
  return <FittedCaption overlayText={overlayText} mentioned={mentioned} />
}

const styles = StyleSheet.create({
  room: {
    position: 'absolute',
    top: HEADER_HEIGHT,
    bottom: FOOTER_HEIGHT,
    left: 16,
    right: 16,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  words: { flexShrink: 1, fontFamily: FONTS.bold, color: 'white', textAlign: 'center' },
  shrinks: { flexShrink: 1 },
})
