import { number, object, string, ValidationError } from 'yup';
import type { InferType } from 'yup';

const needed = string().trim().required('${path} is not set');
const count = number().typeError('${path} must be a number').integer().min(0);

const settingsSchema = object({
  DATABASE_URL: needed.matches(/^postgres(ql)?:\/\//, '${path} must start with postgres://'),
  SMTP_URL: needed.matches(/^smtps?:\/\//, '${path} must start with smtp:// or smtps://'),
  MAIL_FROM: needed,
  AUTH_SECRET: needed.min(32),
  MEDIA_DIR: string().trim(),
  HOST: string().trim().default('127.0.0.1'),
  PORT: count.max(65_535).default(3000),
  DATABASE_POOL_SIZE: count.min(2).default(10),
  /** Browser origins that may call the API, separated by commas. The phone app needs none. */
  ALLOWED_ORIGINS: string().default(''),
  /** How many proxies of the operator's own stand in front of the server. */
  TRUSTED_PROXIES: count.default(0),
  LOG_LEVEL: string()
    .lowercase()
    .oneOf(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
});

export type Settings = InferType<typeof settingsSchema>;

/** Checks the settings once, and throws one line that names each one at fault. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.keys(settingsSchema.fields).map((name) => [
    name,
    environment[name] || undefined,
  ]);
  try {
    return settingsSchema.validateSync(Object.fromEntries(given), { abortEarly: false });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw new Error(error.errors.join('; '));
  }
}

export function allowedOrigins(settings: Settings): string[] {
  return settings.ALLOWED_ORIGINS.split(/[\s,]+/).filter(Boolean);
}
