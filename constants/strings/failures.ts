import type { FailureReason } from '@/types/failures';

/** Each says what happened and what to do. */
export const FailureText: Record<FailureReason, string> = {
  unreachable: "Homefold can't be reached. Check your connection and try again.",
  timeout: 'That took too long. Check your connection and try again.',
  unexpected: 'Something went wrong on our side. Please try again.',
  duplicate: 'That has already been saved.',
  not_signed_in: 'Your sign-in has expired. Please sign in again.',
  not_a_member: 'You are no longer a member of this family.',
  not_editor: 'Only your editor can do that.',
  not_allowed: "You don't have permission to do that.",
  already_in_family: 'You are already in a family. Leave it in Settings first.',
  invalid_code: 'That code is invalid. Check it against the one your editor sent.',
  expired_code: 'That code has expired. Ask your editor for a new one.',
  family_full: 'Family is full, ask your editor.',
  too_many_attempts: 'Too many wrong codes. Please try again later.',
  invalid_input: "That couldn't be saved as it is. Check what you typed and try again.",
  future_event_date: "The event date can't be later than today.",
  recorder_not_member: 'The recorder is no longer in the family. Choose someone else.',
  photo_missing: "The photo didn't arrive. Please try again.",
  design_locked: 'That design is part of the style pack.',
  invalid_receipt: "The store's receipt could not be confirmed.",
};
