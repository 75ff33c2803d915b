import { showToast } from '@/components/ui/toasts';
import { DraftText } from '@/constants/strings/articles';
import { useArticleNews } from '@/hooks/articles/article-news';
import { useCourier } from '@/hooks/articles/use-courier';
import { Feel } from '@/lib/haptics';
import { headlineOf } from '@/press/copy/headline';

/** Runs the queue behind every family screen, and says how each article fared. */
export const DraftCourier = () => {
  useCourier({
    onPosted: ({ late }) => {
      if (late) useArticleNews.setState(({ lateCount }) => ({ lateCount: lateCount + 1 }));
      showToast(late ? DraftText.notice.late(useArticleNews.getState().lateCount) : DraftText.sent);
    },
    onFailure: ({ article, intent }) => {
      Feel.refused();
      const outcome = intent === 'delete' ? DraftText.failedDelete : DraftText.state.failed;
      showToast(DraftText.failed(outcome, headlineOf(article)));
    },
  });
  return null;
};
