import assert from 'node:assert/strict'
import { MINUTE } from '@moments/core'
import { scenePhoto } from '../../server/dev/scenes'
import { clockClip } from '../../server/test/clips'

const levelsOn = async (owner, { id }) =>
  (await owner.ok(`GET /moments/${id}/tics`)).items.map(({ level }) => level)

const frozenAt = (sec) => (now) =>
  now.frost && !now.playing && Math.abs(now.at - sec) < 0.15

async function openPeek({ page, owner }, seconds) {
  const peek = await owner.publish(await clockClip(seconds), { kind: 'peek' })
  await page.open(`/m/${peek.id}`)
  await page.until(frozenAt(3))
  return peek
}

/** Each runs as a signed-in friend of `owner`. */
export const CHECKS = {
  async 'a hold floods a fading photo with colour, and rescues it'({
    page,
    owner,
    world,
  }) {
    const photo = await owner.publish(await scenePhoto(0, 600, 600))
    world.goTo(Date.parse(photo.expiresAt) - 30 * MINUTE)
    await page.open(`/m/${photo.id}`)
    await page.until(({ saturation }) => saturation === 0.1)

    await page.holdSmiley()
    await page.until(({ saturation }) => saturation > 0.4)
    await page.slide(-120, 0)
    await page.until(({ saturation }) => saturation === 0.1)
    await page.release()

    await page.holdSmiley()
    await page.until(({ saturation }) => saturation === 1)
    await page.slide(-30, -30)
    await page.release()
    await page.reads('You saved this with')
    await page.until(({ saturation }) => saturation < 0.15)
    assert.deepEqual(await levelsOn(owner, photo), [4])
  },

  async 'a peek freezes, and goes on with its sound after each tic'(cast) {
    const { page, world } = cast
    const peek = await openPeek(cast, 45)
    await page.press('Turn sound on')
    await page.press('Replay')
    await page.until(({ frost }) => !frost)
    await page.until(frozenAt(3))

    await world.person(`other_${Date.now()}`).tic(peek, 1)
    const onward = await page.until(({ at, players }) => at > 3.5 && players === 1)
    assert.equal(onward.muted, false)
    await page.until(frozenAt(8))

    await page.holdSmiley()
    await page.reads('This tic opens 30 s more')
    await page.release()
    const { playing, muted, frost } = await page.until(
      ({ at, players }) => at > 8.5 && players === 1
    )
    assert.deepEqual(
      { playing, muted, frost },
      { playing: true, muted: false, frost: false }
    )
  },

  async 'one tic opens a short peek to its end'(cast) {
    const { page } = cast
    await openPeek(cast, 7)
    await page.reads('opens the rest')
    await page.press('Give time')
    await page.until(({ at, playing, frost }) => at > 6.8 && !playing && !frost)
    await page.reads('Unlocked · 0:07')
  },
}
