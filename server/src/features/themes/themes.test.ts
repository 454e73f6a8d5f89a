import { DAY } from '@moments/core'
import { DateTime } from 'luxon'
import { expect, test } from 'vitest'
import { listen, photo, range, startCast } from '../../../test'
import { PROMPTS } from '../../records/theme-prompts'

test('there are at least 120 different prompts', () => {
  expect(new Set(PROMPTS).size).toBeGreaterThanOrEqual(120)
})

test('each day has its own theme, revealed from 09:00 to 21:00 across a clock change', async () => {
  const zone = 'America/New_York'
  const { world, owner } = await startCast({ env: { TIME_ZONE: zone } })
  world.goTo('2027-03-01T22:00:00-05:00')
  const themes = []
  for (const _ of range(60)) {
    const theme = await owner.ok('GET /theme/today')
    const reveal = DateTime.fromISO(theme.revealAt, { zone })
    expect([reveal.toISODate(), reveal.hour >= 9 && reveal.hour < 21]).toEqual([
      theme.date,
      true,
    ])
    expect(theme).toMatchObject(themes.at(-1)?.upcoming[0] ?? {})
    themes.push({ ...theme, time: reveal.toISOTime() })
    world.advance(DAY)
  }
  for (const field of ['prompt', 'time'])
    expect(new Set(themes.map((theme) => theme[field])).size).toBe(60)
})

test('a theme is secret until its reveal, announced once, and a badge only on its day', async () => {
  const { world, owner } = await startCast()
  const secret = await owner.ok('GET /theme/today')
  const answer = () => owner.publish(photo, { themeId: secret.id })
  expect(secret.prompt).toBeNull()
  expect(await answer()).toMatchObject({ themeId: null, themePrompt: null })
  await world.restart()
  expect(await owner.ok('GET /theme/today')).toEqual(secret)

  const { heard } = await listen(owner)
  world.goTo(secret.revealAt)
  await world.minuteJob()
  await world.minuteJob()
  expect(await heard('notice')).toMatchObject([{ notice: { kind: 'theme' } }])
  const { prompt } = await owner.ok('GET /theme/today')
  expect(PROMPTS).toContain(prompt)
  expect(await answer()).toMatchObject({ themeId: secret.id, themePrompt: prompt })
  world.goTo(secret.endsAt)
  expect(await answer()).toMatchObject({ status: 'live', themeId: null })
})
