import { PRIVACY_INTRO, PRIVACY_SECTIONS } from '@sunpatch/rules/accounts/privacy';
import {
  GUIDELINES,
  GUIDELINES_INTRO,
  GUIDELINES_OUTRO,
} from '@sunpatch/rules/community/guidelines';
import { html } from 'hono/html';

import type { Markup, WebPage } from './frame';

export function listSection(title: string, points: readonly string[]): Markup {
  return html`<section>
    <h2>${title}</h2>
    <ul>
      ${points.map((point) => html`<li>${point}</li>`)}
    </ul>
  </section>`;
}

export function privacyPage(contact: string): WebPage {
  return {
    title: 'Privacy',
    body: html`<p>${PRIVACY_INTRO}</p>
      ${PRIVACY_SECTIONS.map(({ title, points }) => listSection(title, points))}
      <p>
        With any question about your data, write to <a href="mailto:${contact}">${contact}</a>.
      </p>`,
  };
}

export const GUIDELINES_PAGE: WebPage = {
  title: 'Community guidelines',
  body: html`<p>${GUIDELINES_INTRO}</p>
    ${GUIDELINES.map(
      ({ title, body }) =>
        html`<section>
          <h2>${title}</h2>
          <p>${body}</p>
        </section>`,
    )}
    <p>${GUIDELINES_OUTRO}</p>`,
};
