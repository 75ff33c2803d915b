import { FailureText } from '@/constants/strings/failures';
import type { FailureReason } from '@/types/failures';

/** Why something that was asked of the backend did not happen. */
export class Failure extends Error {
  constructor(
    readonly reason: FailureReason,
    cause?: unknown,
  ) {
    super(reason, { cause });
    this.name = 'Failure';
  }
}

export const reasonOf = (error: unknown): FailureReason =>
  error instanceof Failure ? error.reason : 'unexpected';

/** What to tell the user. */
export const messageOf = (error: unknown) => FailureText[reasonOf(error)];
