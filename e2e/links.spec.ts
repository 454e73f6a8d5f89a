import { once } from 'node:events'
import { createServer, request } from 'node:http'
import { connect } from 'node:net'
import { pipeline } from 'node:stream'
import { DAY } from '@moments/core'
import { Client } from '../server/dev/client'
import {
  button,
  card,
  expect,
  hold,
  photo,
  test,
  text,
  ticsOn,
  typeCredential,
} from './support'
import { slowDown, whenInstalled } from './support/slow-line'

const INSTALLABLE = { serviceWorkers: 'allow' }

test('a visitor on a slow line reads a link before any script, joins, gives a tic and makes a friend', async ({
  cast: { a },
  open,
}) => {
  const moment = await a.publish(photo)
  const page = await open(null)
  await slowDown(page)
  let letScriptsThrough = null
  const held = new Promise((resolve) => {
    letScriptsThrough = resolve
  })
  await page.route('**/*.js', (route) => held.then(() => route.continue()))
  await page.goto(`/m/${moment.id}).`, { waitUntil: 'commit' })
  await expect(page.getByRole('heading')).toHaveText(
    'A moment from Sample user_a (@user_a)'
  )
  await expect(text(page, 'It has 24 h left.')).toBeVisible()
  await expect(text(page, 'A tic is time')).toBeVisible()
  await page.getByRole('link', { name: 'Create an account' }).click()
  letScriptsThrough()

  for (const [label, value] of Object.entries({ Day: '3', Month: '2', Year: '2001' }))
    await page.getByRole('textbox', { name: label }).fill(value, { timeout: 60_000 })
  await button(page, 'Continue').click()
  await typeCredential(page, 'visitor')
  await button(page, 'Create account').click()
  await expect(page).toHaveURL(`/m/${moment.id}`)
  await hold(button(page, 'Give time'), 300)
  await expect
    .poll(() => ticsOn(a, moment))
    .toMatchObject([{ giver: { displayName: 'visitor' } }])

  const owner = await open(a, '/friends')
  await button(page, 'Add friend').click()
  await button(owner, 'Accept').click()
  await expect
    .poll(async () => (await a.ok('GET /friends')).items)
    .toContainEqual(expect.objectContaining({ handle: 'visitor' }))
  await button(page, 'Back').click()
  await expect(button(page, 'Camera')).toBeVisible()
})

test("a link's page names its sender as text, and tells nothing of a child or of what has gone", async ({
  world,
}) => {
  const get = (path) => fetch(world.url + path, { redirect: 'manual' })
  const pageAt = async (path) => (await get(path)).text()
  const adult = await Client.signUp(world.url, 'adult', '"><script>$&</script>')
  const child = await Client.signUp(world.url, 'child', 'Real Name', '2013-01-01')
  const [ending, deleted, childs] = await Promise.all(
    [adult, adult, child].map((poster) => poster.publish(photo))
  )

  const live = await get(`/m/${ending.id}`)
  expect(live.headers.get('x-robots-tag')).toContain('noindex')
  const markup = await live.text()
  expect(markup).toContain(
    '<meta property="og:title" content="A moment from &quot;&gt;&lt;script&gt;$&amp;&lt;/script&gt; (@adult)">'
  )
  expect(markup).not.toMatch(/<script>|api\/media/)
  for (const path of [`/m/${childs.id}`, `/i/${child.user.inviteCode}`]) {
    expect(await pageAt(path)).toContain('from @child')
    expect(
      (await pageAt(path)) + (await pageAt(`/api/links?path=${path}`))
    ).not.toContain('Real Name')
    for (const tail of ['.', ')', '%29.', '],', '%E2%80%A6', '/'])
      expect((await get(path + tail)).headers.get('location')).toBe(path)
  }

  const unknown = await pageAt('/m/00000000-0000-4000-8000-000000000000')
  await adult.ok(`DELETE /moments/${deleted.id}`)
  expect(await pageAt(`/m/${deleted.id}`)).toBe(unknown)
  for (const reporter of world.crowd(3))
    await reporter.ok('POST /reports', {
      targetUserId: child.id,
      momentId: childs.id,
      reason: 'spam',
    })
  expect(await pageAt(`/m/${childs.id}`)).toBe(unknown)
  world.advance(DAY)
  expect(await pageAt(`/m/${ending.id}`)).toBe(unknown)
  await adult.ok('DELETE /me')
  expect(await pageAt(`/i/${adult.user.inviteCode}`)).toBe(unknown)
  expect((await get('/_sitemap')).status).toBe(404)
})

test("the installed app opens offline on its feed, stores only its own files, and leaves the server's pages alone", async ({
  cast: { a, b },
  open,
}) => {
  await a.publish(photo)
  const page = await open(b, null, INSTALLABLE)
  await expect(card(page, a)).toBeVisible()
  await whenInstalled(page)
  const browser = await page.context().newCDPSession(page)
  expect(await browser.send('Page.getAppManifest')).toMatchObject({
    errors: [],
    manifest: { display: 'kStandalone' },
  })

  for (const path of ['/moderation', '/guidelines', '/privacy', '/api/health'])
    expect((await page.goto(path)).fromServiceWorker(), path).toBe(false)
  expect((await page.goto('/')).fromServiceWorker()).toBe(true)
  await expect(card(page, a)).toBeVisible()
  await page.route('**/api/health', (route) =>
    route.fulfill({ body: 'from the network' })
  )
  expect(await page.evaluate(async () => (await fetch('/api/health')).text())).toBe(
    'from the network'
  )
  const stored = await page.evaluate(async () => {
    const stores = await Promise.all(
      (await caches.keys()).map((name) => caches.open(name))
    )
    return (await Promise.all(stores.map((store) => store.keys())))
      .flat()
      .map(({ url }) => url)
  })
  expect(stored.join()).toContain('/index.html')
  expect(stored.join()).not.toContain('/api/')

  await browser.send('Network.clearBrowserCache')
  await page.context().setOffline(true)
  await page.reload()
  await expect(card(page, a)).toBeVisible()
  await expect(text(page, 'Showing saved moments')).toBeVisible()
})

/** Passes everything on to the server, and after `release()` changes the service worker as a new build would. */
async function withReleases(world) {
  let note = ''
  const pass = ({ url, method, headers }) => request(world.url + url, { method, headers })
  const front = createServer(async (req, res) => {
    if (req.url === '/sw.js')
      return res
        .setHeader('content-type', 'text/javascript')
        .end((await (await fetch(`${world.url}/sw.js`)).text()) + note)
    req
      .pipe(pass(req))
      .on('error', () => res.destroy())
      .on('response', (reply) =>
        reply.pipe(res.writeHead(reply.statusCode, reply.headers))
      )
  })
  front.on('upgrade', (req, socket) => {
    const { port } = new URL(world.url)
    const head = [
      `GET ${req.url} HTTP/1.1`,
      ...Object.entries(req.headers).map((header) => header.join(': ')),
      '',
      '',
    ]
    const server = connect(port, '127.0.0.1')
    server.write(head.join('\r\n'))
    pipeline(socket, server, socket, () => {})
  })
  await once(front.listen(0, '127.0.0.1'), 'listening')
  return {
    url: `http://127.0.0.1:${front.address().port}`,
    close: () => front.close().closeAllConnections(),
    async release() {
      note = '\n// The next release'
      await world.restart()
    },
  }
}

test('a new release reaches an open tab, and reloads it only when asked', async ({
  world,
  cast,
  open,
}) => {
  const front = await withReleases(world)
  const page = await open(cast.a, '/edit-profile', { ...INSTALLABLE, baseURL: front.url })
  await whenInstalled(page)
  await page.getByLabel('Display name').fill('Half typed')
  await expect.poll(() => world.ctx.hub.onlineUsers()).toHaveLength(1)
  await front.release()
  await expect(text(page, 'A new version is ready')).toBeVisible()
  await expect(page.getByLabel('Display name')).toHaveValue('Half typed')
  await button(page, 'Reload').click()
  await expect(page.getByLabel('Display name')).toHaveValue('Sample user_a')
  expect(
    await page.evaluate(async () => (await navigator.serviceWorker.ready).waiting)
  ).toBeNull()
  await page.close()
  front.close()
})
