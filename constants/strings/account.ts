import { PasswordLength } from '@/constants/limits';
import { FailureText } from '@/constants/strings/failures';
import type { CodePurpose, SignInProblem } from '@/types/account';

export const WelcomeText = {
  tagline: 'Your family’s week, on\u00a0the\u00a0front\u00a0page.',
  modes: { signIn: 'Sign in', signUp: 'Create account' },
  email: 'E-mail',
  password: 'Password',
  newPassword: 'New password',
  passwordHint: `${PasswordLength.least}+ characters`,
  show: { label: 'Show', spoken: 'Show password' },
  hide: { label: 'Hide', spoken: 'Hide password' },
  useCode: 'E-mail me a code instead',
  forgot: 'Forgot your password?',
  expired: {
    label: 'Signed out',
    message: 'Your sign-in has expired. Sign in again, and any waiting articles will be sent.',
  },
  invited: {
    label: "You're invited",
    message: 'Create an account or sign in. Your invite code will be waiting.',
  },
};

export const CodeText = {
  purposes: {
    signIn: { title: 'Sign in with a code', action: 'Sign in' },
    confirm: { title: 'Confirm your e-mail', action: 'Confirm' },
    reset: { title: 'Reset your password', action: 'Save password' },
  } satisfies Record<CodePurpose, unknown>,
  sentTo: 'We sent a code to',
  // Auth does not say whether an address has an account when asked for a reset.
  maybeSentTo: 'If it has an account, we\u00a0sent\u00a0a\u00a0code\u00a0to',
  code: 'Code',
  noMail: 'Nothing after a minute? Look in your spam folder.',
  resend: 'Send a new code',
  resent: 'A new code is on its way.',
  passwordSaved: 'Your new password is saved.',
};

export const SignInProblemText: Record<SignInProblem, string> = {
  unreachable: FailureText.unreachable,
  timeout: FailureText.timeout,
  unexpected: FailureText.unexpected,
  no_email: 'Enter your e-mail address.',
  bad_email: "That doesn't look like an e-mail address. Check it for typos.",
  email_taken: 'That e-mail already has an account. Sign in instead.',
  no_password: 'Enter your password.',
  short_password: `Use at least ${PasswordLength.least} characters.`,
  long_password: 'That password is too long. Choose a shorter one.',
  weak_password: 'That password is too easy to guess. Mix in capitals, digits and symbols.',
  wrong_password: "That e-mail and password don't match. Check both, or ask for a code.",
  bad_code: 'Enter all the digits of the code in the e-mail.',
  wrong_code: 'That code is wrong or has expired. Use the newest one, or send a new code.',
  too_many_mails: "We can't send another e-mail just yet. Wait a minute and try again.",
  too_many_tries: 'Too many tries. Wait a few minutes and try again.',
  sign_ups_closed: "Homefold isn't taking new accounts at the moment.",
};

export const AccountText = {
  signedInAs: 'Signed in as',
  signOut: 'Sign out',
  deletion: {
    action: 'Delete account',
    title: 'Delete your account?',
    body: 'This erases your account, and all your articles and photos in every family that you have been in, back issues included. It cannot be undone.',
    confirm: 'Delete my account',
    done: 'Your account has been deleted.',
  },
};

export const CrashText = {
  title: 'The press has jammed',
  body: 'Something went wrong. Your articles are safe, sent or not.',
  action: 'Try again',
};
