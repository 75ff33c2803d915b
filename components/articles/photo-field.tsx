import { useState } from 'react';
import { ActivityIndicator, Linking, StyleSheet, View } from 'react-native';

import { ArticlePhoto } from '@/components/articles/article-photo';
import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { Icon } from '@/components/ui/icon';
import { useContentWidth } from '@/components/ui/screen';
import { Touch } from '@/components/ui/touch';
import { Type } from '@/components/ui/type';
import { PhotoText } from '@/constants/strings/articles';
import { CommonText } from '@/constants/strings/common';
import { Color, Size, Space } from '@/constants/theme';
import type { PhotoPicker } from '@/hooks/articles/use-photo-picker';
import type { PhotoSource } from '@/lib/articles/photo-intake';
import { fitPhoto } from '@/lib/articles/photo-fit';
import type { Photo } from '@/types/articles';

const SOURCES = ['library', 'camera'] as const;
const ICONS = { library: 'picture', camera: 'camera' } as const;
const PHOTO_HEIGHT = 3 * Size.target;
const PHOTO_SHARE = 0.55;

type Pick = (source: PhotoSource) => void;

const Sources = ({ onPick }: { onPick: Pick }) => (
  <View style={styles.frame}>
    {SOURCES.map((source) => (
      <Touch key={source} onPress={() => onPick(source)} style={styles.tile}>
        <Icon name={ICONS[source]} size={28} />
        <Type kind="strong" centred>
          {PhotoText.source[source]}
        </Type>
      </Touch>
    ))}
  </View>
);

const Preparing = () => (
  <View role="status" style={styles.frame}>
    <View style={styles.tile}>
      <ActivityIndicator color={Color.text} aria-label={CommonText.loading} />
      <Type tone="secondary">{PhotoText.preparing}</Type>
    </View>
  </View>
);

type ChosenProps = { photo: Photo; onPick: Pick; onRemove: () => void };

const Chosen = ({ photo, onPick, onRemove }: ChosenProps) => {
  // The choice opens in place, because iOS will not present a picker while a sheet is closing.
  const [changing, setChanging] = useState(false);
  const size = fitPhoto(photo, useContentWidth() * PHOTO_SHARE, PHOTO_HEIGHT);
  const choices = changing
    ? [
        ...SOURCES.map((source) => ({
          label: PhotoText.source[source],
          onPress: () => onPick(source),
        })),
        { label: CommonText.cancel, onPress: () => setChanging(false) },
      ]
    : [
        { label: PhotoText.change, onPress: () => setChanging(true) },
        { label: PhotoText.remove, spokenLabel: PhotoText.removeSpoken, onPress: onRemove },
      ];
  return (
    <View style={styles.chosen}>
      <ArticlePhoto photo={photo} size="small" label={PhotoText.chosen} style={size} />
      <View style={styles.choices}>
        {choices.map((choice, place) => (
          <Button key={place} look="plain" {...choice} />
        ))}
      </View>
    </View>
  );
};

const Trouble = ({ source, problem }: NonNullable<PhotoPicker['trouble']>) =>
  problem === 'denied' ? (
    <>
      <ErrorText message={PhotoText.denied[source]} />
      <Button
        look="outline"
        compact
        label={PhotoText.openSettings}
        onPress={() => Linking.openSettings()}
      />
    </>
  ) : (
    <ErrorText message={PhotoText.problem[problem]} />
  );

type Props = { photo: Photo | null; picker: PhotoPicker; onRemove: () => void };

export const PhotoField = ({ photo, picker: { pick, preparing, trouble }, onRemove }: Props) => (
  <View style={styles.field}>
    {preparing && <Preparing />}
    {!preparing && !photo && <Sources onPick={pick} />}
    {!preparing && photo && <Chosen photo={photo} onPick={pick} onRemove={onRemove} />}
    {trouble && <Trouble {...trouble} />}
  </View>
);

const styles = StyleSheet.create({
  field: { gap: Space.sm },
  frame: { minHeight: 2 * Size.target, flexDirection: 'row', gap: Space.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: Space.xs,
    padding: Space.sm,
    backgroundColor: Color.wash,
  },
  chosen: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: Space.lg },
  choices: { alignItems: 'flex-start' },
});
