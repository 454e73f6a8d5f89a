import * as z from 'zod'
import { normalizeName, visibleLength } from '../rules/text'

export const id = z.guid('That is not a valid id.').toLowerCase()
export const timestamp = z.iso.datetime()

/** Room for the longest emoji in every position, but not for endless combining marks. */
const UNITS_PER_CHARACTER = 16

export function freeText(label: string, maxLength: number): z.ZodString {
  return z
    .string(`${label} must be text.`)
    .overwrite((text) => text.replace(/\r\n?/g, '\n').trim())
    .refine(
      (text) => !/(?![\n\t])[\p{Cc}\p{Cs}]/u.test(text),
      `${label} has a character that cannot be shown.`
    )
    .refine(
      (text) =>
        text.length <= maxLength * UNITS_PER_CHARACTER &&
        visibleLength(text) <= maxLength,
      `${label} can have at most ${maxLength} characters.`
    )
}

export function typedName(message: string): z.ZodString {
  return z.string(message).overwrite(normalizeName)
}

export const pageQuery = z.object({ cursor: z.string().max(200).optional() })

export function listOf<Item extends z.ZodType>(
  item: Item
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() })
}
export type Page<Item> = { items: Item[]; nextCursor: string | null }

export const errorReply = z.object({
  error: z.object({
    code: z.string(),
    message: z.string().describe('Written for the user.'),
    field: z.string().optional().describe('The input at fault, as a dotted path.'),
    userId: z
      .string()
      .optional()
      .describe('The person at fault, such as a refused mention.'),
  }),
})
export type ErrorReply = z.infer<typeof errorReply>
