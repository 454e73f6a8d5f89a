import { expect, test } from 'vitest'
import { birthDate, displayName, handle, overlayText, uploadFields } from '../index'

test('a handle is read as people type it', () => {
  expect(handle.parse('  @Sample_One ')).toBe('sample_one')
  for (const bad of ['ab', 'a'.repeat(21), 'two words', 'café', '@@abc']) {
    expect(handle.safeParse(bad).error?.issues[0].message).toMatch(/3 to 20/)
  }
})

test('free text counts characters as people see them', () => {
  const family = '👨‍👩‍👧‍👦'
  expect(overlayText.parse(family.repeat(120))).toBe(family.repeat(120))
  expect(overlayText.safeParse(family.repeat(121)).success).toBe(false)
  expect(overlayText.parse(' שלום\r\nمرحبا ')).toBe('שלום\nمرحبا')
})

test('free text refuses what cannot be shown or stored', () => {
  for (const bad of ['a\0b', 'a\ud800', `a${'\u0301'.repeat(5000)}`]) {
    expect(overlayText.safeParse(bad).success).toBe(false)
  }
  expect(displayName.safeParse('\u200b ').success).toBe(false)
})

test('a name shows something and stays in its own box', () => {
  for (const blank of [
    '\u3164',
    '\u2800\u2800',
    '\u115f\u1160',
    '\ufe0f',
    '\u0301',
    '\u202e',
  ])
    expect(displayName.safeParse(blank).success, JSON.stringify(blank)).toBe(false)
  expect(displayName.safeParse(`a${'\u0301'.repeat(12)}`).success).toBe(false)
  expect(displayName.parse('\u202eSam\u2067\u2028ple')).toBe('Sam ple')
  for (const name of [
    'שָׁלוֹם',
    'محمد\u200f',
    'علی\u200cرضا',
    'क्\u200dष',
    'Việt',
    '👩🏽‍🚀',
    '❤️',
    '🏴󠁧󠁢󠁷󠁬󠁳󠁿',
  ])
    expect(displayName.parse(name)).toBe(name)
})

test('a birth date is a real calendar date', () => {
  expect(birthDate.parse('2000-02-29')).toBe('2000-02-29')
  for (const bad of ['2001-02-29', '0099-01-01', '01/02/2000', '2000-01-01T00:00:00Z']) {
    expect(birthDate.safeParse(bad).success).toBe(false)
  }
})

test('a trim keeps between nothing and a minute', () => {
  const accepts = (trimStartSec, trimEndSec) =>
    uploadFields.safeParse({ kind: 'peek', trimStartSec, trimEndSec }).success
  expect([accepts('10', '70'), accepts('10', '71'), accepts('10', '10')]).toEqual([
    true,
    false,
    false,
  ])
})
