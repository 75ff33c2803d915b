import { useMutation } from '@tanstack/react-query';
import { usePreventRemove } from 'expo-router';
import { memo, useEffect, useRef, useState, type ComponentRef } from 'react';
import type { TextInput } from 'react-native';

import { EventFields } from '@/components/articles/event-fields';
import { PaperPlace } from '@/components/articles/paper-place';
import { PhotoField } from '@/components/articles/photo-field';
import { showSavedArticle } from '@/components/articles/postmark-stamp';
import { RestoredNote } from '@/components/articles/restored-note';
import { WordFields } from '@/components/articles/word-fields';
import { Button } from '@/components/ui/button';
import { ChoiceTabs } from '@/components/ui/choice-tabs';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { ErrorText } from '@/components/ui/error-text';
import { FormBody } from '@/components/ui/form-body';
import { goBack, ScreenHeader } from '@/components/ui/screen-header';
import { showToast } from '@/components/ui/toasts';
import { ComposerText, DraftText } from '@/constants/strings/articles';
import { CommonText } from '@/constants/strings/common';
import { useManuscript } from '@/hooks/articles/use-manuscript';
import { usePhotoPicker } from '@/hooks/articles/use-photo-picker';
import { useFamily } from '@/hooks/family/use-family';
import { useToday } from '@/hooks/family/use-today';
import { articleOf, problemsOf } from '@/lib/articles/article-form';
import { Feel } from '@/lib/haptics';
import { headlineOf } from '@/press/copy/headline';
import type { Manuscript } from '@/types/drafts';

type Saved = { isNew: boolean };

const leaveSaved = ({ isNew }: Saved) => {
  Feel.finished();
  if (isNew) return showSavedArticle();
  showToast(ComposerText.changesSaved);
  goBack();
};

type Props = { opening: Manuscript; restored: boolean };

export const Composer = memo(({ opening, restored }: Props) => {
  const writer = useFamily();
  const today = useToday();
  const { manuscript, hasWork, isKept, change, keep, save, abandon, startOver } =
    useManuscript(opening);
  const { form, original, articleId } = manuscript;
  const picker = usePhotoPicker({
    articleId,
    storeForm: keep,
    onPhoto: (photo) => change({ photo }),
  });

  const [saved, setSaved] = useState<Saved>();
  const [notStored, setNotStored] = useState(false);
  const abandoning = useMutation({ mutationFn: abandon });
  const abandoned = abandoning.isSuccess || abandoning.isError;

  // A new article simply waits on the device. An unsaved change would look saved, so that asks.
  const [askingToLeave, setAskingToLeave] = useState(false);
  const mustAsk = hasWork && (!!original || !isKept);
  usePreventRemove(mustAsk && !saved && !abandoned, () => setAskingToLeave(true));
  useEffect(() => {
    if (saved) leaveSaved(saved);
    else if (abandoned) goBack();
  }, [saved, abandoned]);

  const close = () => {
    if (hasWork && !mustAsk) showToast(ComposerText.kept);
    goBack();
  };

  const body = useRef<ComponentRef<typeof TextInput>>(null);
  const [triedEmpty, setTriedEmpty] = useState(false);
  const problems = problemsOf(manuscript, writer.family, today);
  // Saving to the device is instant, so the form is drawn again only if it must lift its guard.
  const store = async () => {
    try {
      const result = await save();
      if (result) (mustAsk ? setSaved : leaveSaved)(result);
    } catch {
      Feel.refused();
      setNotStored(true);
    }
  };
  const submit = () => {
    if (!problems.empty) return void store();
    setTriedEmpty(true);
    body.current?.focus();
  };

  const footer = (
    <>
      {notStored && <ErrorText message={DraftText.notStored} />}
      {!notStored && !isKept && <ErrorText message={ComposerText.notKept} />}
      <Button
        label={CommonText.save}
        disabled={picker.preparing || problems.tooLong || problems.recorderGone || !!problems.date}
        onPress={submit}
      />
    </>
  );

  return (
    <>
      <ScreenHeader
        title={ComposerText.title[original ? 'edit' : 'new']}
        exit="close"
        onExit={close}
      />
      <FormBody footer={footer}>
        <ChoiceTabs
          labels={ComposerText.types}
          value={form.type}
          onChange={(type) => change({ type })}
        />
        {restored && <RestoredNote onStartOver={startOver} />}
        <PhotoField photo={form.photo} picker={picker} onRemove={() => change({ photo: null })} />
        {form.type === 'event' && (
          <EventFields manuscript={manuscript} problems={problems} onChange={change} />
        )}
        <WordFields
          form={form}
          standingHeadline={headlineOf(articleOf(manuscript, writer))}
          bodyMissing={triedEmpty && problems.empty}
          bodyRef={body}
          onHeadlineDone={() => body.current?.focus()}
          onChange={change}
        />
        <PaperPlace manuscript={manuscript} />
      </FormBody>
      {askingToLeave && !abandoned && (
        <ConfirmSheet
          {...ComposerText.leave}
          onConfirm={abandoning.mutate}
          onClose={() => setAskingToLeave(false)}
        />
      )}
    </>
  );
});
Composer.displayName = 'Composer';
