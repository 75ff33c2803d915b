import { queryOptions, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { PhotoLimits } from '@/constants/limits';
import { queryClient } from '@/hooks/query-client';
import { dropCachedPhoto, localPhotoUri } from '@/lib/articles/photo-cache';
import { isOnline } from '@/lib/connection';
import type { Photo, PhotoSize } from '@/types/articles';

/** Each try signs a new link, so an expired one never matters. */
export const photoQuery = (key: string, size: PhotoSize) =>
  queryOptions({
    queryKey: ['photo', key, size],
    queryFn: () => localPhotoUri(key, size),
    staleTime: Infinity,
    networkMode: 'always',
    refetchOnReconnect: true,
    retry: (failures) => failures < 1 && isOnline(),
  });

const smallCopyOf = (key: string) => queryClient.getQueryData(photoQuery(key, 'small').queryKey);

/** Reduced to this share of its size, the small copy is as sharp as the full one. */
const SHARP_REDUCTION = 0.8;

/** The lighter of a photo's copies that is sharp in a box of so many pixels, and needs no download. */
export const sizeWithin = (photo: Photo, width: number, height: number): PhotoSize => {
  const longestEdge =
    Math.max(photo.width, photo.height) * Math.max(width / photo.width, height / photo.height);
  const sharp = longestEdge <= PhotoLimits.longestEdge.small * SHARP_REDUCTION;
  return sharp && smallCopyOf(photo.key) ? 'small' : 'full';
};

export const usePhoto = ({ key, source }: Photo, size: PhotoSize) => {
  const query = useQuery({ ...photoQuery(key, size), enabled: source === undefined }, queryClient);
  const [unreadable, setUnreadable] = useState({ key, times: 0 });
  const timesUnreadable = unreadable.key === key ? unreadable.times : 0;
  const triesAllowed = source === undefined ? 2 : 1;

  return {
    source: source ?? query.data,
    /** The small copy, when it is at hand, to show while the full one is on its way. */
    standIn: size === 'full' ? smallCopyOf(key) : undefined,
    failed: (query.isError && !query.isFetching) || timesUnreadable >= triesAllowed,
    retry: () => void query.refetch(),
    /** The file was purged or damaged: fetch it again, once. */
    reportUnreadable: async () => {
      setUnreadable({ key, times: timesUnreadable + 1 });
      if (timesUnreadable > 0 || !query.data) return;
      await dropCachedPhoto(key, [size]);
      await queryClient.resetQueries({ queryKey: photoQuery(key, size).queryKey });
    },
  };
};
