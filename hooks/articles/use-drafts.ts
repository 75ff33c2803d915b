import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useFamily } from '@/hooks/family/use-family';
import { courierStore } from '@/lib/articles/courier';
import { draftsFor } from '@/lib/articles/drafts';
import { draftStore, manuscriptStore } from '@/lib/articles/unsent-stores';
import type { Draft, DraftState } from '@/types/drafts';

/** The signed-in person's drafts, oldest first. Undefined until they are read from the device. */
export const useDrafts = () => {
  const { family, me } = useFamily();
  const { accountId, items } = useStore(draftStore);
  return useMemo(
    () => (accountId === me.id ? draftsFor(family.id, items.values()) : undefined),
    [accountId, me.id, family.id, items],
  );
};

/** Likewise, their half-written articles. */
export const useManuscripts = () => {
  const { me } = useFamily();
  const { accountId, items } = useStore(manuscriptStore);
  return accountId === me.id ? [...items.values()] : undefined;
};

export const useDraftState = ({ article, failure }: Draft): DraftState => {
  const uploading = useStore(courierStore, ({ uploadingId }) => uploadingId === article.id);
  if (failure) return 'failed';
  return uploading ? 'uploading' : 'queued';
};
