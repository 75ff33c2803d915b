import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useFamily } from '@/hooks/family/use-family';
import { formOf, holdsWork } from '@/lib/articles/article-form';
import { saveManuscript } from '@/lib/articles/manuscripts';
import { manuscriptStore } from '@/lib/articles/unsent-stores';
import type { ArticleForm, Manuscript } from '@/types/drafts';

/** The composer's form. Every change is copied to the device, until it is saved or abandoned. */
export const useManuscript = (opening: Manuscript) => {
  const writer = useFamily();
  const [manuscript, setManuscript] = useState(opening);
  const [isKept, setIsKept] = useState(true);
  const finished = useRef(false);
  const hasWork = holdsWork(manuscript, writer);

  const keep = async () => {
    if (finished.current) return;
    await manuscriptStore
      .change(writer.me.id, manuscript.id, () => (hasWork ? manuscript : undefined))
      .then(
        () => setIsKept(true),
        () => setIsKept(false),
      );
  };
  const onChange = useEffectEvent(keep);
  useEffect(() => void onChange(), [manuscript]);

  const change = (fields: Partial<ArticleForm>) =>
    setManuscript((current) => ({ ...current, form: { ...current.form, ...fields } }));

  /** Gives nothing if it was already being saved. */
  const save = async () => {
    if (finished.current) return undefined;
    finished.current = true;
    try {
      return await saveManuscript(manuscript, writer);
    } catch (error) {
      finished.current = false;
      throw error;
    }
  };

  const abandon = () => {
    finished.current = true;
    return manuscriptStore.remove(writer.me.id, manuscript.id);
  };

  const startOver = () => change(formOf(manuscript.original, writer));

  return { manuscript, hasWork, isKept, change, keep, save, abandon, startOver };
};
