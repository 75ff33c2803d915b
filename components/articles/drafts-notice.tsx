import { router } from 'expo-router';

import { Notice } from '@/components/ui/notice';
import { DraftText } from '@/constants/strings/articles';
import { useArticleNews } from '@/hooks/articles/article-news';
import { useDrafts, useManuscripts } from '@/hooks/articles/use-drafts';
import { useThisWeek } from '@/hooks/family/use-today';
import { weekOfDraft } from '@/lib/articles/drafts';
import { MaxLength } from '@/constants/limits';
import { lengthOf, tidy } from '@/lib/text';

const { notice, state } = DraftText;

const QueueNotice = () => {
  const thisWeek = useThisWeek();
  const drafts = useDrafts() ?? [];
  const failed = drafts.filter(({ failure }) => failure);
  const waiting = drafts.filter(({ intent }) => intent !== 'delete');
  const first = failed[0] ?? waiting[0];
  if (!first) return null;

  const words = first.failure
    ? { label: state.failed, message: notice.failed(failed.length) }
    : { label: state.queued, message: notice.waiting(waiting.length) };
  const open = () => router.navigate(`/articles?week=${weekOfDraft(first, thisWeek)}`);
  return <Notice {...words} tone={first.failure ? 'error' : 'accent'} onPress={open} />;
};

const LateNotice = () => {
  const count = useArticleNews(({ lateCount }) => lateCount);
  if (count === 0) return null;
  const open = () => {
    useArticleNews.setState({ lateCount: 0 });
    router.navigate('/articles');
  };
  return <Notice label={notice.lateLabel} message={notice.late(count)} onPress={open} />;
};

const ManuscriptNotice = () => {
  const manuscript = useManuscripts()?.[0];
  if (!manuscript) return null;
  const { form, original } = manuscript;
  const headline = lengthOf(form.headline) <= MaxLength.headline ? tidy(form.headline) : '';
  return (
    <Notice
      tone="secondary"
      label={notice.halfWrittenLabel}
      message={notice.halfWritten(headline)}
      onPress={() => router.navigate(original ? `/write?id=${original.id}` : '/write')}
    />
  );
};

/** News of one's own articles that are waiting, failed, late or half-written. Usually nothing. */
export const DraftsNotice = () => (
  <>
    <QueueNotice />
    <LateNotice />
    <ManuscriptNotice />
  </>
);
