/** The app's list is types/refusals.ts, which Edge Functions cannot import. A test compares them. */
export const REFUSAL_STATUS = {
  not_signed_in: 401,
  not_a_member: 403,
  not_editor: 403,
  not_allowed: 403,
  already_in_family: 409,
  invalid_code: 400,
  expired_code: 410,
  family_full: 409,
  too_many_attempts: 429,
  invalid_input: 400,
  future_event_date: 400,
  recorder_not_member: 400,
  photo_missing: 409,
  design_locked: 403,
  invalid_receipt: 400,
} as const;

type RefusalCode = keyof typeof REFUSAL_STATUS;

export const isRefusalCode = (text: unknown): text is RefusalCode =>
  typeof text === 'string' && Object.hasOwn(REFUSAL_STATUS, text);

/** A deliberate no, as opposed to a failure that may pass when tried again. */
export class Refusal extends Error {
  readonly status: number;

  constructor(code: RefusalCode) {
    super(code);
    this.status = REFUSAL_STATUS[code];
  }
}
