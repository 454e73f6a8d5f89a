import { MAX_NOTE_LENGTH } from '@moments/core'
import { html } from '../../../base/html'
import { RETENTION_DAYS } from '../../../records/reports'
import { type GraveAction, personConcerned, settled } from '../actions'
import { GUIDELINES } from '../guidelines'
import { page } from './frame'
import { accountOf, nameOf, type Office } from './parts'

/** With a `code`, signing in makes the first moderator. */
export function signInPage(shown: {
  code?: string
  login?: string
  error?: string
}): string {
  const { code = '', login = '', error = '' } = shown
  return page(
    code ? 'Become the first moderator' : 'Moderation',
    html`${code && html`<p>Sign in with your account on this server. If you have none, <a href="/" target="_blank">create one in the app</a> and come back to this page.</p>`}
    ${error && html`<p role="alert">${error}</p>`}
    <form method="post" action="/moderation/sign-in">
      <input type="hidden" name="code" value="${code}">
      <label>Handle <input name="login" value="${login}" autocomplete="username" autocapitalize="none" required></label>
      <label>Password <input name="password" type="password" autocomplete="current-password" required></label>
      <button class="primary">Sign in</button>
    </form>`
  )
}

const UNDO_WINDOW = `You can undo this for ${RETENTION_DAYS} days.`
const QUESTIONS: Record<
  GraveAction,
  Record<'ask' | 'effect' | 'verb' | 'note', string>
> = {
  remove: {
    ask: 'Remove this moment by',
    effect: `It leaves every feed, its owner is told that it was against the guidelines, and its reports are upheld. ${UNDO_WINDOW}`,
    verb: 'Remove',
    note: 'Note for the log',
  },
  removeAvatar: {
    ask: 'Remove the avatar of',
    effect: `Nobody sees it any more, and open reports on the account are upheld. ${UNDO_WINDOW}`,
    verb: 'Remove',
    note: 'Note for the log',
  },
  suspend: {
    ask: 'Suspend',
    effect:
      'They are signed out and told why, their moments are hidden, and open reports on the account are upheld. You can undo this at any time.',
    verb: 'Suspend',
    note: 'Note that they will read',
  },
}

export function confirmPage(
  { db }: Office,
  action: GraveAction,
  id: string,
  back: string
): string {
  const person = personConcerned(db, action, id)
  if (!person) throw settled()
  const { ask, effect, verb, note } = QUESTIONS[action]
  const likeliest =
    db.value<string>(
      `SELECT reason FROM reports r LEFT JOIN moments m ON m.pk = r.moment
       WHERE target = :person AND r.status = 'open' AND (:action != 'remove' OR m.id = :id)
       GROUP BY reason ORDER BY count(*) DESC`,
      { person, action, id }
    ) ?? 'other'
  const rules = Object.entries(GUIDELINES).map(
    ([rule, { title }]) =>
      html`<label><input type="radio" name="rule" value="${rule}"${rule === likeliest && ' checked'}>${title}</label>`
  )
  return page(
    `${ask} ${nameOf(accountOf(db, person))}?`,
    html`<p>${effect}</p>
    <form method="post" action="${back}">
      <input type="hidden" name="id" value="${id}">
      <fieldset><legend>Reason</legend>${rules}</fieldset>
      <label>${note} (optional) <textarea name="note" maxlength="${MAX_NOTE_LENGTH}"></textarea></label>
      <div class="row"><button class="danger" name="action" value="${action}">${verb}</button>
        <a class="button" href="${back}">Cancel</a></div>
    </form>`,
    html``
  )
}

export function refusalPage(message: string): string {
  return page(
    'That did not work',
    html`<p role="alert">${message}</p><a class="button" href="/moderation">Back to moderation</a>`
  )
}
