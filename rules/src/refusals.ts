export const REFUSAL_STATUS = {
  invalid_input: 400,
  wrong_code: 400,
  clock_ahead: 400,
  signed_out: 401,
  forbidden: 403,
  suspended: 403,
  blocked: 403,
  not_found: 404,
  conflict: 409,
  read_only: 409,
  too_large: 413,
  unsupported_media: 415,
  rate_limited: 429,
  server_fault: 500,
  unavailable: 503,
  // The last two are raised on the device, and never sent.
  unreachable: 503,
  device_full: 507,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUS;

export type RefusalDetails = {
  /** A message for each field at fault, by its path. */
  fields?: Record<string, string>;
  retryAfterSeconds?: number;
  serverTime?: string;
};

export type RefusalBody = { code: RefusalCode; message: string } & RefusalDetails;

/** A "no" whose message is fit to show to the member. */
export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly details: RefusalDetails;

  constructor(code: RefusalCode, message: string, details: RefusalDetails = {}) {
    super(message);
    this.code = code;
    this.details = details;
  }

  static from({ code, message, ...details }: RefusalBody): Refusal {
    return new Refusal(code, message, details);
  }

  static ofField(field: string, message: string): Refusal {
    return new Refusal('invalid_input', message, { fields: { [field]: message } });
  }

  static notFound(thing = 'that'): Refusal {
    return new Refusal('not_found', `We couldn’t find ${thing}. It may have been removed.`);
  }

  static signedOut(): Refusal {
    return new Refusal('signed_out', 'Please sign in again.');
  }

  /** Whether the same request may succeed later without anyone changing it. */
  get isTemporary(): boolean {
    return this.code === 'rate_limited' || REFUSAL_STATUS[this.code] >= 500;
  }

  toJSON(): RefusalBody {
    return { code: this.code, message: this.message, ...this.details };
  }
}
