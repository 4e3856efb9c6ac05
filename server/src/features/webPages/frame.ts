import type { Context } from 'hono';
import { html, raw } from 'hono/html';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { hash } from 'node:crypto';

import { contactEmail } from '../../settings';
import type { Settings } from '../../settings';
import { PAGE_STYLE } from './style';

/** Made with the `html` tag, which escapes whatever is put into it. */
export type Markup = ReturnType<typeof html>;

export type WebPage = { title: string; body: Markup; status?: ContentfulStatusCode };

const POLICY = [
  `default-src 'none'`,
  `style-src 'sha256-${hash('sha256', PAGE_STYLE, 'base64')}'`,
  `img-src data:`,
  `form-action 'self'`,
  `base-uri 'none'`,
  `frame-ancestors 'none'`,
].join('; ');

const STYLE_ELEMENT = raw(`<style>${PAGE_STYLE}</style>`);

/** A small page that runs no script, with its title as the heading. */
export function webPage(
  c: Context,
  settings: Settings,
  { title, body, status = 200 }: WebPage,
): Response | Promise<Response> {
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${title} · Sunpatch</title>
        ${STYLE_ELEMENT}
      </head>
      <body>
        <header>Sunpatch</header>
        <main>
          <h1>${title}</h1>
          ${body}
        </main>
        <footer>
          <a href="/privacy">Privacy</a>
          <a href="/guidelines">Community guidelines</a>
          <a href="/delete-account">Delete your account</a>
          <a href="mailto:${contactEmail(settings)}">Contact us</a>
        </footer>
      </body>
    </html>`;
  return c.html(page, status, { 'Content-Security-Policy': POLICY });
}
