// Each of these takes what was typed, and returns what Auth needs or throws a SignInFailure.
// NFKC turns the full-width characters of a Japanese keyboard into plain ones.
import { PasswordLength } from '@/constants/limits';
import { SignInFailure } from '@/lib/account/sign-in-failure';

/** Spaces, and the invisible marks that come along when an address is copied from a contact. */
const UNSEEN = /[\s\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
const EMAIL = /^[^@]+@[^@.,]+(\.[^@.,]+)+$/;
/** A project chooses its own length. */
const MAILED_CODE = /^\d{6,10}$/;

export const checkedEmail = (typed: string) => {
  const email = typed.normalize('NFKC').replace(UNSEEN, '').toLowerCase();
  if (!EMAIL.test(email)) throw new SignInFailure(email ? 'bad_email' : 'no_email');
  return email;
};

export const checkedPassword = (password: string) => {
  if (!password) throw new SignInFailure('no_password');
  return password;
};

export const checkedNewPassword = (password: string) => {
  if ([...password].length < PasswordLength.least) throw new SignInFailure('short_password');
  if (new TextEncoder().encode(password).length > PasswordLength.most)
    throw new SignInFailure('long_password');
  return password;
};

export const checkedCode = (typed: string) => {
  const code = typed.normalize('NFKC').replace(/\D/g, '');
  if (!MAILED_CODE.test(code)) throw new SignInFailure('bad_code');
  return code;
};
