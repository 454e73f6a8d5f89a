import {
  MAX_MENTIONS,
  MAX_OVERLAY_LENGTH,
  type Person,
  visibleLength,
} from '@moments/core'
import { type ReactNode, useRef, useState } from 'react'
import type { TextInput } from 'react-native'
import { Field } from '@/components/ui/Field'
import { Box } from '@/components/ui/layout'
import type { Draft } from '@/state/posting/slice'
import { FriendSuggestions } from './FriendSuggestions'
import { Mentions } from './Mentions'
import { type TypedMention, typedMention } from './typedMention'

type Props = { draft: Draft; error?: string; onChange: (change: Partial<Draft>) => void }

/** A peek's text and mentions. A friend picked after `@` becomes a mention in place of the word. */
export function OverlayField({ draft, error, onChange }: Props): ReactNode {
  const { mentioned } = draft
  const input = useRef<TextInput>(null)
  // Held here too, since a field that waits for the store loses its cursor.
  const [text, setText] = useState(draft.overlayText)
  const [typed, setTyped] = useState<TypedMention | null>(null)
  const count = `${visibleLength(text)} / ${MAX_OVERLAY_LENGTH}`

  function write(overlayText: string, mention: TypedMention | null): void {
    setText(overlayText)
    setTyped(mention)
    onChange({ overlayText })
  }
  const others = ({ id }: Person): Person[] => mentioned.filter((one) => one.id !== id)
  const add = (friend: Person): void =>
    onChange({ mentioned: [...others(friend), friend] })

  return (
    <Box gap={8}>
      <Field
        ref={input}
        multiline
        label="Text on top"
        placeholder="Say something, or type @ for a friend"
        value={text}
        onChangeText={(next) => write(next, typedMention(text, next))}
        hint={count}
        error={error && `${count}. ${error}`}
      />
      {typed && mentioned.length < MAX_MENTIONS ? (
        <FriendSuggestions
          q={typed.query}
          onPick={(friend) => {
            write(typed.without, null)
            add(friend)
            input.current?.focus()
          }}
        />
      ) : (
        <Mentions
          mentioned={mentioned}
          onAdd={add}
          onRemove={(friend) => onChange({ mentioned: others(friend) })}
        />
      )}
    </Box>
  )
}
