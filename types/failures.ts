import type { RefusalCode } from '@/types/refusals';

/** The server's own refusals, and the ways in which a request fails without one. */
export type FailureReason = RefusalCode | 'unreachable' | 'timeout' | 'duplicate' | 'unexpected';
