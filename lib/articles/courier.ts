// Works through the queue, one draft at a time, for as long as its writer is signed in.
import { createStore } from 'zustand/vanilla';

import { SEND_ATTEMPTS } from '@/constants/limits';
import { draftsFor, strand, withContent } from '@/lib/articles/drafts';
import { createPauses } from '@/lib/articles/pauses';
import { toArticle } from '@/lib/articles/post-row';
import { isCorrection, sendDraft } from '@/lib/articles/posts';
import { takeTurns } from '@/lib/articles/turns';
import { draftStore } from '@/lib/articles/unsent-stores';
import { connectionStore, isOnline } from '@/lib/connection';
import { reasonOf } from '@/lib/failure';
import { lackedSignIn } from '@/lib/request';
import type { Article } from '@/types/articles';
import type { Draft } from '@/types/drafts';
import type { FailureReason } from '@/types/failures';

/** Any other refusal would only be given again. */
const MAY_PASS: FailureReason[] = ['unreachable', 'timeout', 'unexpected', 'photo_missing'];

export type Round = {
  accountId: string;
  familyId: string;
  timeZone: string;
  /** Given the post as the server now has it, or null if deleted. The draft stays until it ends. */
  onArrival: (draft: Draft, article: Article | null) => Promise<void>;
  onFailure: (draft: Draft) => void;
};

export const courierStore = createStore(() => ({ uploadingId: null as string | null }));

const inTurn = takeTurns('homefold.courier');

/** What is left of a draft, which may have changed on the way, once `sent` has arrived. */
const afterArrival = (stored: Draft, sent: Draft, article: Article | null): Draft | undefined => {
  if (!article && isCorrection(stored)) return strand(stored, 'deleted');
  if (stored.revision === sent.revision) return undefined;
  if (!article || stored.intent !== 'post') return stored;
  return { ...stored, intent: 'edit', article: withContent(article, stored.article) };
};

const afterRefusal = (stored: Draft, sent: Draft, reason: FailureReason): Draft => {
  if (stored.revision !== sent.revision) return stored;
  const attempts = stored.attempts + 1;
  const triesAgain = attempts < SEND_ATTEMPTS && MAY_PASS.includes(reason);
  return { ...stored, attempts, failure: triesAgain ? null : reason };
};

/** Sends a draft once, and returns what is left of it in the queue. */
const attempt = async (draft: Draft, { accountId, timeZone, onArrival, onFailure }: Round) => {
  const connection = connectionStore.getState();
  let settle: (stored: Draft) => Draft | undefined;
  try {
    const row = await sendDraft(draft, accountId);
    const article = row && toArticle(row, timeZone);
    await onArrival(draft, article);
    settle = (stored) => afterArrival(stored, draft, article);
  } catch (error) {
    const lostConnection = !isOnline() || connectionStore.getState() !== connection;
    if (lostConnection || lackedSignIn(error)) return draft;
    settle = (stored) => afterRefusal(stored, draft, reasonOf(error));
  }
  const { id } = draft.article;
  const left = await draftStore.change(accountId, id, (stored) => stored && settle(stored));
  if (left?.failure) onFailure(left);
  return left;
};

/** Starts sending, and returns a function that stops it. */
export const startCourier = (round: Round) => {
  const pauses = createPauses(() => void work());
  let busy = false;
  let stopped = false;

  const nextDue = () => {
    const { accountId, items } = draftStore.getState();
    if (stopped || !isOnline() || accountId !== round.accountId) return undefined;
    return draftsFor(round.familyId, items.values()).find(
      (draft) => !draft.failure && !pauses.holds(draft),
    );
  };

  const sendNext = async () => {
    // Another tab may have had its turn first.
    if (!stopped) await draftStore.load(round.accountId);
    const draft = nextDue();
    if (!draft) return;
    courierStore.setState({ uploadingId: draft.article.id });
    const left = await attempt(draft, round).finally(() =>
      courierStore.setState({ uploadingId: null }),
    );
    if (left?.revision === draft.revision && !left.failure && !stopped) pauses.begin(draft);
    else pauses.forget(draft);
  };

  const work = async () => {
    if (busy) return;
    busy = true;
    for (let due = nextDue(); due; due = nextDue()) {
      try {
        await inTurn(sendNext);
      } catch {
        // The device's own storage failed. The draft is as it was, and is safe to send again.
        pauses.begin(due);
      }
    }
    busy = false;
  };

  const watchers = [
    draftStore.subscribe(work),
    connectionStore.subscribe(() => {
      pauses.endAll();
      void work();
    }),
  ];
  void work();

  return () => {
    stopped = true;
    pauses.endAll();
    watchers.forEach((stop) => stop());
  };
};
