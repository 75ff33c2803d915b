import { useEffect, useEffectEvent, useState } from 'react';

import { useFamily } from '@/hooks/family/use-family';
import {
  interruptedPicture,
  PhotoError,
  pickPicture,
  shelvePicture,
  type PhotoProblem,
  type PhotoSource,
  type Picture,
} from '@/lib/articles/photo-intake';
import type { Photo } from '@/types/articles';

type Options = {
  articleId: string;
  onPhoto: (photo: Photo) => void;
  /** Android may close the app while the camera is open, so the form is stored first. */
  storeForm: () => Promise<void>;
};

export const usePhotoPicker = ({ articleId, onPhoto, storeForm }: Options) => {
  const { family } = useFamily();
  const [preparing, setPreparing] = useState(false);
  const [trouble, setTrouble] = useState<{ source: PhotoSource; problem: PhotoProblem }>();

  const takeIn = async (source: PhotoSource, getPicture: () => Promise<Picture | undefined>) => {
    try {
      const picture = await getPicture();
      if (!picture) return;
      setPreparing(true);
      onPhoto(await shelvePicture(picture, family.id, articleId));
    } catch (error) {
      setTrouble({ source, problem: error instanceof PhotoError ? error.problem : 'unreadable' });
    }
    setPreparing(false);
  };

  const recover = useEffectEvent((picture?: Picture) => takeIn('camera', async () => picture));
  useEffect(() => void interruptedPicture().then(recover), []);

  const pick = async (source: PhotoSource) => {
    setTrouble(undefined);
    await storeForm();
    await takeIn(source, () => pickPicture(source));
  };

  return { pick, preparing, trouble };
};

export type PhotoPicker = ReturnType<typeof usePhotoPicker>;
