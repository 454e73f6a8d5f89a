import { MIN_AGE, type ReportReason } from '@moments/core'

/** The rules that people are held to. A moderator gives one of them as a decision's reason. */
export const GUIDELINES = {
  nudity: {
    title: 'Nudity or sexual content',
    text: 'Do not post it, and do not ask anyone for it. Anything sexual that involves someone under 18 is a crime.',
  },
  violence: {
    title: 'Violence or self-harm',
    text: 'No threats, no gore, and nothing that encourages anyone to hurt themselves or others.',
  },
  harassment: {
    title: 'Harassment or hate',
    text: 'No bullying, and no attacks on who someone is. Do not post a person’s picture or private details against their wishes.',
  },
  spam: {
    title: 'Spam or deception',
    text: 'No ads, scams or false reports, and no pretending to be someone else.',
  },
  age: {
    title: `Being under ${MIN_AGE}`,
    text: `Moments is for people aged ${MIN_AGE} and older.`,
  },
  other: {
    title: 'Other harm',
    text: 'Nothing illegal, and nothing else that puts people in danger.',
  },
} satisfies Record<ReportReason | 'age', { title: string; text: string }>
