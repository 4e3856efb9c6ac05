import { allowedOrigins, contactEmail, publicUrl, readSettings } from '@sunpatch/server/settings';
import { expect, test } from 'vitest';

const LEAST = {
  DATABASE_URL: 'postgres://db.example/sunpatch',
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: '"Sunpatch, with care" <hello@sunpatch.example>',
  AUTH_SECRET: 'sixteen-letters!',
  MEDIA_DIR: '/srv/media',
};

test('five settings are enough, and the defaults trust nobody', () => {
  const settings = readSettings({ ...LEAST, PORT: ' ', ALLOWED_ORIGINS: '' });
  expect(settings).toMatchObject({ HOST: '127.0.0.1', PORT: 3000, TRUSTED_PROXIES: 0 });
  expect(allowedOrigins(settings)).toEqual([]);
  expect(contactEmail(settings)).toBe('hello@sunpatch.example');
});

test('every missing setting is named at once', () => {
  for (const name of Object.keys(LEAST))
    expect(() => readSettings({})).toThrow(`${name} is not set`);
});

test.each([
  [{ AUTH_SECRET: 'hunter2' }, 'AUTH_SECRET must be at least 16 characters'],
  [{ PORT: 'hunter2' }, 'PORT must be a number'],
  [{ SMTP_URL: 'smtp://sam:hunter2@' }, 'SMTP_URL is not a valid address'],
  [{ MAIL_FROM: 'Sunpatch' }, 'MAIL_FROM must hold an email address'],
  [{ PUBLIC_URL: 'sunpatch.example' }, 'PUBLIC_URL must start with https://'],
  [{ ALLOWED_ORIGINS: '*' }, 'ALLOWED_ORIGINS must list origins'],
  [{ S3_BUCKET: 'photos' }, 'MEDIA_DIR and S3_BUCKET are both set'],
  [{ S3_BUCKET: 'photos', MEDIA_DIR: '' }, 'S3_SECRET_ACCESS_KEY is not set'],
])('%o is refused by name, without quoting it', (wrong, message) => {
  expect(() => readSettings({ ...LEAST, ...wrong })).toThrow(message);
  expect(() => readSettings({ ...LEAST, ...wrong })).not.toThrow('hunter2');
});

test('addresses work as people paste them', () => {
  const settings = readSettings({
    ...LEAST,
    PUBLIC_URL: ' https://sunpatch.example/ ',
    ALLOWED_ORIGINS: 'https://App.Example/, http://localhost:8081',
  });
  expect(publicUrl(settings, '/privacy')).toBe('https://sunpatch.example/privacy');
  expect(allowedOrigins(settings)).toEqual(['https://app.example', 'http://localhost:8081']);
});
