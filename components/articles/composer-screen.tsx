import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ComponentProps } from 'react';

import { Composer } from '@/components/articles/composer';
import { MissingArticle } from '@/components/articles/missing-article';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ComposerText } from '@/constants/strings/articles';
import { useArticle } from '@/hooks/articles/use-article';
import { useManuscripts } from '@/hooks/articles/use-drafts';
import { useFamily } from '@/hooks/family/use-family';
import { beginManuscript, resumeManuscript } from '@/lib/articles/manuscripts';

type Opening = ComponentProps<typeof Composer>;

/** Finds what the form starts from. After that, nothing that happens to the article closes it. */
const Desk = ({ id }: { id?: string }) => {
  const writer = useFamily();
  const manuscripts = useManuscripts();
  const { entry, isGone, query } = useArticle(id);
  const [start, setStart] = useState<Opening>();
  if (start) return <Composer {...start} />;
  if (entry && entry.article.authorId !== writer.me.id)
    return <Redirect href={`/articles/${id}`} />;

  const kept = manuscripts?.find(({ original }) => original?.id === id);
  if (kept) {
    setStart({ opening: resumeManuscript(kept, writer), restored: true });
  } else if (manuscripts && (entry || !id)) {
    setStart({ opening: beginManuscript(entry?.article ?? null, writer), restored: false });
  }
  return (
    <>
      <ScreenHeader title={ComposerText.title[id ? 'edit' : 'new']} exit="close" />
      {id && <MissingArticle isGone={isGone} query={query} />}
    </>
  );
};

export const ComposerScreen = () => {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return (
    <Screen>
      <Desk key={id} id={id || undefined} />
    </Screen>
  );
};
