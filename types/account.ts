export type Account = { id: string; email: string };

export type Credentials = { email: string; password: string };

export type CodePurpose = 'signIn' | 'confirm' | 'reset';

/** Where an e-mailed code went, and what it is for. */
export type CodeMail = { email: string; purpose: CodePurpose };

export type SignInProblem =
  | 'unreachable'
  | 'timeout'
  | 'unexpected'
  | 'no_email'
  | 'bad_email'
  | 'email_taken'
  | 'no_password'
  | 'short_password'
  | 'long_password'
  | 'weak_password'
  | 'wrong_password'
  | 'bad_code'
  | 'wrong_code'
  | 'too_many_mails'
  | 'too_many_tries'
  | 'sign_ups_closed';
