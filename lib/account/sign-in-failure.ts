import type { AuthError } from '@supabase/supabase-js';

import { SignInProblemText } from '@/constants/strings/account';
import { TIMED_OUT } from '@/lib/timed-fetch';
import type { SignInProblem } from '@/types/account';

type Place = 'email' | 'password' | 'code' | 'form';

const PROBLEM_BY_AUTH_CODE: Record<string, SignInProblem> = {
  email_address_invalid: 'bad_email',
  validation_failed: 'bad_email',
  email_exists: 'email_taken',
  user_already_exists: 'email_taken',
  weak_password: 'weak_password',
  invalid_credentials: 'wrong_password',
  otp_expired: 'wrong_code',
  over_email_send_rate_limit: 'too_many_mails',
  over_request_rate_limit: 'too_many_tries',
  signup_disabled: 'sign_ups_closed',
};

const FIELD_AT_FAULT: Partial<Record<SignInProblem, Place>> = {
  no_email: 'email',
  bad_email: 'email',
  email_taken: 'email',
  no_password: 'password',
  short_password: 'password',
  long_password: 'password',
  weak_password: 'password',
  bad_code: 'code',
  wrong_code: 'code',
};

export class SignInFailure extends Error {
  constructor(readonly problem: SignInProblem) {
    super(problem);
    this.name = 'SignInFailure';
  }
}

export const problemOf = ({ code, status, message }: AuthError): SignInProblem => {
  if (status === 0) return message.includes(TIMED_OUT) ? 'timeout' : 'unreachable';
  return PROBLEM_BY_AUTH_CODE[code ?? ''] ?? (status === 429 ? 'too_many_tries' : 'unexpected');
};

/** What to tell the user, under the name of the place where it belongs. */
export const signInMessages = (error: Error | null): Partial<Record<Place, string>> => {
  if (!error) return {};
  const problem = error instanceof SignInFailure ? error.problem : 'unexpected';
  return { [FIELD_AT_FAULT[problem] ?? 'form']: SignInProblemText[problem] };
};
