import { useEffect, useEffectEvent } from 'react';

import { useArticleNews } from '@/hooks/articles/article-news';
import { applyToWeek } from '@/hooks/articles/cached-articles';
import { refreshFamily, useFamily } from '@/hooks/family/use-family';
import { startCourier } from '@/lib/articles/courier';
import { bringsPhoto } from '@/lib/articles/drafts';
import { dropCachedPhoto, localPhotoUri, trimPhotoCache } from '@/lib/articles/photo-cache';
import { PHOTO_SIZES } from '@/lib/articles/photo-names';
import { watchOtherTabs } from '@/lib/articles/tabs';
import { rowPrefixOf, sweepUnsentPhotos } from '@/lib/articles/unsent-rows';
import { draftStore, loadUnsentWork } from '@/lib/articles/unsent-stores';
import { WEEKS_KEY } from '@/hooks/issues/use-week';
import { queryClient } from '@/hooks/query-client';
import type { Article } from '@/types/articles';
import type { Draft } from '@/types/drafts';

// Listing files holds up a phone's JavaScript, so it waits until the first screen is drawn.
const TIDY_AFTER_MS = 5000;

type Listeners = {
  onPosted: (news: { late: boolean }) => void;
  onFailure: (draft: Draft) => void;
};

/** One's own photo need never be downloaded, and a deleted one should not stay. */
const settlePhoto = async (draft: Draft) => {
  const { photo } = draft.article;
  if (!photo) return;
  if (draft.intent === 'delete') await dropCachedPhoto(photo.key);
  else if (bringsPhoto(draft))
    await Promise.all(PHOTO_SIZES.map((size) => localPhotoUri(photo.key, size)));
};

const followOtherTab = async (accountId: string) => {
  const waiting = draftStore.getState().items.size;
  await loadUnsentWork(accountId);
  if (draftStore.getState().items.size < waiting)
    await queryClient.invalidateQueries({ queryKey: WEEKS_KEY });
};

const useUnsentWork = (accountId: string) =>
  useEffect(() => {
    void loadUnsentWork(accountId);
    const stopWatching = watchOtherTabs(rowPrefixOf(accountId), () => followOtherTab(accountId));
    const tidy = () => Promise.allSettled([sweepUnsentPhotos(), trimPhotoCache()]);
    const timer = setTimeout(tidy, TIDY_AFTER_MS);
    return () => {
      stopWatching();
      clearTimeout(timer);
    };
  }, [accountId]);

/** Loads the signed-in person's drafts and sends them. Mount it once. */
export const useCourier = ({ onPosted, onFailure }: Listeners) => {
  const { family, me } = useFamily();
  useUnsentWork(me.id);

  const arrived = useEffectEvent(
    async (draft: Draft, article: Article | null, stillWanted: () => boolean) => {
      if (!stillWanted()) return;
      // The post has arrived whether or not these succeed, and a later fetch makes up for them.
      await Promise.allSettled([
        settlePhoto(draft),
        applyToWeek(family, { id: draft.article.id, article, stillWanted }),
      ]);
      if (article && draft.intent === 'post' && stillWanted())
        onPosted({ late: article.weekStart > draft.article.weekStart });
    },
  );

  const failed = useEffectEvent((draft: Draft) => {
    // Someone who has been removed is told so on the screen that this leads to.
    if (draft.failure === 'not_a_member') void refreshFamily();
    else onFailure(draft);
  });

  useEffect(() => {
    // A send that ends after a sign-out must put nothing back into the emptied caches.
    let wanted = true;
    const stop = startCourier({
      accountId: me.id,
      familyId: family.id,
      timeZone: family.timeZone,
      onArrival: (draft, article) => arrived(draft, article, () => wanted),
      onFailure: (draft) => wanted && failed(draft),
    });
    return () => {
      wanted = false;
      stop();
      useArticleNews.setState(useArticleNews.getInitialState());
    };
  }, [me.id, family.id, family.timeZone]);
};
