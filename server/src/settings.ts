import addressparser from 'nodemailer/lib/addressparser';
import { number, object, string, ValidationError } from 'yup';
import type { InferType } from 'yup';

const NOT_SET = '${path} is not set';

const optional = string().trim();
const needed = optional.required(NOT_SET);
const count = number().typeError('${path} must be a number').integer().min(0);
const neededForBucket = optional.when('S3_BUCKET', { is: Boolean, then: () => needed });

function isWebAddress(text: string): boolean {
  return /^https?:\/\//i.test(text) && URL.canParse(text);
}

function listed(text = ''): string[] {
  return text.split(/[\s,]+/).filter(Boolean);
}

const webAddress = optional.test(
  'address',
  '${path} must start with https:// or http://',
  (text) => !text || isWebAddress(text),
);

const settingsSchema = object({
  DATABASE_URL: needed.matches(/^postgres(ql)?:\/\//, '${path} must start with postgres://'),
  SMTP_URL: needed
    .matches(/^smtps?:\/\//, '${path} must start with smtp:// or smtps://')
    .test('address', '${path} is not a valid address', (text) => !text || URL.canParse(text)),
  MAIL_FROM: needed.matches(/\S@\S/, '${path} must hold an email address'),
  AUTH_SECRET: needed.min(16),

  MEDIA_DIR: optional.when('S3_BUCKET', {
    is: Boolean,
    then: (folder) => folder.max(0, 'MEDIA_DIR and S3_BUCKET are both set: choose one'),
    otherwise: (folder) => folder.required('MEDIA_DIR is not set, nor is S3_BUCKET'),
  }),
  S3_BUCKET: optional,
  S3_ENDPOINT: webAddress,
  S3_REGION: optional.default('us-east-1'),
  S3_ACCESS_KEY_ID: neededForBucket,
  S3_SECRET_ACCESS_KEY: neededForBucket,

  HOST: optional.default('127.0.0.1'),
  PORT: count.max(65_535).default(3000),
  /** Where members reach the server. Read it through `publicUrl`. */
  PUBLIC_URL: webAddress,
  /** Where members reach the operator. Read it through `contactEmail`. */
  CONTACT_EMAIL: optional.email('${path} must be an email address'),
  /** Browser origins that may call the API, separated by commas. The phone app needs none. */
  ALLOWED_ORIGINS: string()
    .default('')
    .test('origins', '${path} must list origins, such as https://app.example.com', (text) =>
      listed(text).every(isWebAddress),
    ),
  /** How many proxies of the operator's own stand in front of the server. */
  TRUSTED_PROXIES: count.default(0),

  DATABASE_POOL_SIZE: count.min(2).default(10),
  QUERY_TIMEOUT_MS: count.min(100).max(600_000).default(10_000),
  REQUEST_TIMEOUT_MS: count.min(100).max(600_000).default(30_000),
  SHUTDOWN_TIMEOUT_MS: count.max(600_000).default(20_000),
  LOG_LEVEL: optional
    .lowercase()
    .oneOf(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
});

export type Settings = InferType<typeof settingsSchema>;

/** Checks the settings once, and throws one line that names each one at fault. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.keys(settingsSchema.fields).map((name) => [
    name,
    environment[name]?.trim() || undefined,
  ]);
  try {
    return settingsSchema.validateSync(Object.fromEntries(given), { abortEarly: false });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw new Error(error.errors.join('; '));
  }
}

/** As a browser sends them: lower case, and without a closing slash. */
export function allowedOrigins(settings: Settings): string[] {
  return listed(settings.ALLOWED_ORIGINS).map((address) => new URL(address).origin);
}

/** A link for an email. It never comes from a request's Host header, which anyone can set. */
export function publicUrl({ PUBLIC_URL, PORT }: Settings, path: string): string {
  return (PUBLIC_URL ?? `http://localhost:${PORT}`).replace(/\/+$/, '') + path;
}

export function contactEmail({ CONTACT_EMAIL, MAIL_FROM }: Settings): string {
  return CONTACT_EMAIL ?? addressparser(MAIL_FROM, { flatten: true })[0]!.address;
}
