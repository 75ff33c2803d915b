import { Image, type ImageStyle } from 'expo-image';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, type StyleProp } from 'react-native';

import { Color } from '@/constants/theme';
import { usePhoto } from '@/hooks/articles/use-photo';
import type { Photo, PhotoSize } from '@/types/articles';

type Props = {
  photo: Photo;
  size: PhotoSize;
  style?: StyleProp<ImageStyle>;
  /** Without a label, screen readers pass over the photo. */
  label?: string;
  onLoad?: () => void;
  onError?: () => void;
};

/** A photo that fills its box, from this device's copy. */
export const ArticlePhoto = ({ photo, size, style, label, onLoad, onError }: Props) => {
  const { source, standIn, failed, reportUnreadable } = usePhoto(photo, size);

  const reportFailure = useEffectEvent(() => onError?.());
  useEffect(() => {
    if (failed) reportFailure();
  }, [failed]);

  return (
    <Image
      source={source}
      placeholder={source === undefined ? standIn : undefined}
      recyclingKey={photo.key}
      contentFit="cover"
      placeholderContentFit="cover"
      // The file is already on disk, where signing out removes it.
      cachePolicy="memory"
      // A browser would never load a lazy photo on the off-screen page that gets exported.
      loading="eager"
      draggable={false}
      accessible={label !== undefined}
      accessibilityLabel={label ?? ''}
      accessibilityIgnoresInvertColors
      style={[styles.ground, style]}
      onLoad={onLoad}
      onError={reportUnreadable}
    />
  );
};

const styles = StyleSheet.create({
  ground: { backgroundColor: Color.wash },
});
