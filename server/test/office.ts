import { Client, SAMPLE_PASSWORD } from '../dev/client'
import { openSession } from '../src/records/sessions'
import { setModeratorRole } from '../src/records/users'

/** A browser at the back office, which follows no redirect by itself. */
export function officeBrowser(world, cookie = '') {
  const get = (path = '') =>
    fetch(`${world.url}/moderation${path}`, { headers: { cookie } })
  const post = (path, form, origin = world.url) =>
    fetch(`${world.url}/moderation${path}`, {
      method: 'POST',
      redirect: 'manual',
      headers: { cookie, origin },
      body: new URLSearchParams(form),
    })
  const markup = async (query) => (await get(query)).text()
  const words = (html) =>
    html
      .slice(html.indexOf('<main>'))
      .replace(/<[^>]*>/g, '')
      .replace(/\s+/g, ' ')
  return {
    get,
    post,
    markup,
    read: async (query) => words(await markup(query)),
    signIn: (login, more) =>
      post('/sign-in', { login, password: SAMPLE_PASSWORD, ...more }),
    /** Sends a form, and gives the words of the page that it leads to. */
    async send(form) {
      const response = await post('', form)
      const next = response.headers.get('location')?.replace('/moderation', '')
      return words(await (next ? markup(next) : response.text()))
    },
    act: async (action, id, more) =>
      (await post('', { action, id, rule: 'spam', ...more })).status,
  }
}

/** A moderator who is signed in, both in the app and at the back office. */
export function addModerator(world, handle = 'warden') {
  const moderator = world.person(handle)
  setModeratorRole(world.ctx.db, moderator.pk, true)
  const token = openSession(world.ctx, moderator.pk, 'moderation')
  return {
    moderator,
    asApiClient: new Client(world.url, token),
    office: officeBrowser(world, `moments_moderation=${token}`),
  }
}

export const report = (reporter, moment, fields) =>
  reporter.ok('POST /reports', {
    targetUserId: moment.ownerId,
    momentId: moment.id,
    reason: 'spam',
    ...fields,
  })
