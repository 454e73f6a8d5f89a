import { readFileSync } from 'node:fs'
import { ADULT_AGE } from '@moments/core'
import { Router } from 'express'
import { type Html, html } from '../../base/html'
import type { Settings } from '../../base/settings'
import { REPORTERS_TO_HIDE, RETENTION_DAYS } from '../../records/reports'
import { GUIDELINES } from './guidelines'
import { page } from './pages/frame'

type Item = { title: string; text: string }
const DAYS = `${RETENTION_DAYS} days`

const list = (items: Item[]): Html =>
  html`<dl>${items.map(({ title, text }) => html`<dt>${title}</dt><dd>${text}</dd>`)}</dl>`

const guidelines = html`
<p>Moments is for sharing your day with people you like. These are not allowed:</p>
${list(Object.values(GUIDELINES))}
<h2>What happens</h2>
<p>Software looks at every photo, peek and avatar for nudity before it is published. When it is unsure, a person looks. It makes mistakes, and a moderator can overturn it.</p>
<p>You can report or block anyone from the menu beside their name. They are not told who did. When ${REPORTERS_TO_HIDE} people report a moment, it is hidden until a moderator decides, and it gets that time back if it was fine.</p>
<p>Moderators can remove a moment or an avatar, and suspend an account.</p>
<p>If someone is in danger now, call your local emergency number or tell an adult you trust.</p>`

const KEPT: Item[] = [
  {
    title: 'Your account',
    text: 'Your handle, the name that you signed up with, your display name, avatar, birth date, invite link and notification choices; a scrambled form of your password and recovery code, or your id at the service that you sign in with. Kept until you delete the account.',
  },
  {
    title: 'Your moments',
    text: 'Each photo or peek with its text and mentions, kept as a memory until you delete it. The file that you sent is dropped once it has been converted, and its location and camera details with it. An upload that you never finish goes after a day.',
  },
  {
    title: 'Tics, friends and blocks',
    text: 'Who gave time to which moment and when, for as long as that moment is kept. Your friends, requests and blocks, until you end them or delete the account. A declined request is remembered, so that it cannot be sent again at once.',
  },
  {
    title: 'Rejected and removed uploads',
    text: `Kept for ${DAYS}, in case the decision was wrong, as is a file that the server failed to convert. A moment that you delete while it is reported is gone for everyone at once, but moderators keep it until they decide, for ${DAYS} at most.`,
  },
  {
    title: 'Reports and decisions',
    text: 'Who reported whom and why, and what a moderator decided. These stay, but lose your name and their notes when your account is erased.',
  },
  {
    title: 'Devices',
    text: 'One record for each device that is signed in, until you sign out or 30 days after its last use. A random key for each of the last 20 devices that you signed in on, so that someone guessing your password cannot lock you out. Cookies only keep you signed in. Your network address is held in memory to slow down abuse, and is not stored.',
  },
]

const SEEN: Item[] = [
  {
    title: 'Other people',
    text: `Anyone signed in can see your handle, name and avatar, and the moments that you post for everyone. A moment for friends is seen by them, and by anyone signed in who is sent its link. Nobody sees your birth date or your memories. If you are under ${ADULT_AGE}, strangers find you in search only by your whole handle.`,
  },
  {
    title: 'Anyone with your link',
    text: `Without signing in, a link to your moment or your invite shows your handle, your name if you are ${ADULT_AGE} or older, and how long the moment has left. It shows no picture.`,
  },
  {
    title: 'Moderators',
    text: `Whether you are under ${ADULT_AGE}, your live moments, uploads that were held or rejected, and reports by and about you. They see a memory only if someone who could see it reports it, at most ${DAYS} after its end.`,
  },
  {
    title: 'Whoever runs this server',
    text: 'They can read everything on it, and their backups and network logs may keep things for longer than this page says. A phone app that they built may send them crash reports, which hold nothing that you posted.',
  },
]

const privacy = html`
<p>Moments has no ads and no trackers, and the check on uploads sends them to no outside service.</p>
<h2>What is kept, and for how long</h2>${list(KEPT)}
<h2>Who sees it</h2>${list(SEEN)}
<h2>Taking it with you, or deleting it</h2>
<p>Settings has Download my data and Delete account. A deleted account is hidden at once, and erased with its moments ${DAYS} later. Time that you gave to other people's moments stays, without your name.</p>`

/** The public pages. A `TERMS_FILE` that cannot be read stops the start. */
export function policyPages({ settings }: { settings: Settings }): Router {
  const { OPERATOR_CONTACT, TERMS_FILE } = settings
  const terms = TERMS_FILE ? readFileSync(TERMS_FILE, 'utf8').trim() : ''
  const ending = html`
    ${terms && html`<h2>This server's terms</h2><p class="terms" dir="auto">${terms}</p>`}
    <h2>Contact</h2>
    <p>${OPERATOR_CONTACT ?? 'Whoever runs this server has not given a contact. Ask the person who invited you.'}</p>
    <footer><a href="/guidelines">Guidelines</a><a href="/privacy">Privacy</a></footer>`
  return Router()
    .get('/guidelines', (_req, res) =>
      res.send(page('Guidelines', html`${guidelines}${ending}`))
    )
    .get('/privacy', (_req, res) => res.send(page('Privacy', html`${privacy}${ending}`)))
}
