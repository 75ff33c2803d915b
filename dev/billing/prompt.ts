import type { StoreResult } from '@/types/purchases';

export type Outcome = StoreResult['outcome'];

export const PROMPT = {
  title: 'Test store',
  question: 'Nothing is charged. How should this purchase end?',
};

export const ANSWERS: { label: string; outcome: Outcome }[] = [
  { label: 'Cancel', outcome: 'cancelled' },
  { label: 'Fail', outcome: 'failed' },
  { label: 'Grant', outcome: 'purchased' },
];
