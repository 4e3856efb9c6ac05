import { DELETION_TERMS } from '@sunpatch/rules/accounts/privacy';
import { CODE_MINUTES } from '@sunpatch/rules/accounts/signIn';
import { html } from 'hono/html';

import type { Markup, WebPage } from './frame';
import { listSection } from './texts';

export type Typed = { email?: string; eraseWords?: string };

const title = 'Delete your account';

function hintOr(problem: string | undefined, hint: string): Markup {
  return problem
    ? html`<p id="hint" class="problem" role="alert">${problem}</p>`
    : html`<p id="hint">${hint}</p>`;
}

export function emailPage({ email }: Typed = {}, problem?: string): WebPage {
  const body = html`<p>
      This can’t be undone. To keep your photos and writing, first choose Download my data in the
      app’s Settings.
    </p>
    ${problem ? '' : listSection('What happens', Object.values(DELETION_TERMS))}
    <form method="post" action="/delete-account">
      <label for="email">The email you sign in with</label>
      <input
        id="email"
        name="email"
        type="email"
        autocomplete="email"
        aria-describedby="hint"
        required
        value="${email}"
      />
      ${hintOr(problem, 'We’ll email you a code. Nothing is deleted until you enter it.')}
      <button>Send my code</button>
    </form>`;
  return { title, body };
}

export function codePage({ email, eraseWords }: Typed, problem?: string): WebPage {
  const body = html`<p>We sent a code to <strong>${email}</strong>.</p>
    <form method="post" action="/delete-account/confirm">
      <input type="hidden" name="email" value="${email}" />
      <label for="code">Six-digit code</label>
      <input
        id="code"
        name="code"
        inputmode="numeric"
        autocomplete="one-time-code"
        aria-describedby="hint"
        required
      />
      ${hintOr(problem, `It works for ${CODE_MINUTES} minutes.`)}
      <label class="tick">
        <input type="checkbox" name="eraseWords" ${eraseWords ? 'checked' : ''} />
        Also erase my posts, comments and sent messages
      </label>
      <button class="final">Delete my account for good</button>
    </form>
    <p><a href="/delete-account">Ask for a new code</a></p>`;
  return { title, body };
}

export const DELETED_PAGE: WebPage = {
  title: 'Your account is deleted',
  body: html`<p>
    A phone that is still signed in erases its copy when Sunpatch is next opened there with a
    connection. Take good care.
  </p>`,
};

export const NO_ACCOUNT_PAGE: WebPage = {
  title: 'There is nothing to delete',
  body: html`<p>
    That address has no Sunpatch account. If you signed in with another,
    <a href="/delete-account">try that one</a>.
  </p>`,
};
