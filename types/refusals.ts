/**
 * Why the server said no. An Edge Function answers 4xx with `{ "refusal": code }`, and the database
 * raises P0001 with the code as its message.
 */
export const REFUSALS = [
  'not_signed_in',
  'not_a_member',
  'not_editor',
  'not_allowed',
  'already_in_family',
  'invalid_code',
  'expired_code',
  'family_full',
  'too_many_attempts',
  'invalid_input',
  'future_event_date',
  'recorder_not_member',
  'photo_missing',
  'design_locked',
  'invalid_receipt',
] as const;

export type RefusalCode = (typeof REFUSALS)[number];
