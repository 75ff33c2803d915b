// From the camera or library to a pair of JPEG files that are ready to send.
import * as ImagePicker from 'expo-image-picker';

import { PhotoLimits } from '@/constants/limits';
import { toJpeg } from '@/lib/articles/jpeg';
import { newId } from '@/lib/articles/new-id';
import { unsentPhotos } from '@/lib/articles/photo-files';
import { photoForPost, unsentName } from '@/lib/articles/photo-names';

export type PhotoSource = 'camera' | 'library';

export type PhotoProblem =
  'denied' | 'no_camera' | 'unreadable' | 'heif' | 'too_large' | 'no_space';

export type Picture = ImagePicker.ImagePickerAsset;

export class PhotoError extends Error {
  constructor(
    readonly problem: PhotoProblem,
    cause?: unknown,
  ) {
    super(problem, { cause });
  }
}

// At any lower quality Android's picker compresses the picture itself, before we do.
const OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: 'images', quality: 1 };

const openPicker = async (source: PhotoSource) => {
  // The system's library picker hands over only what is chosen, so it needs no permission.
  if (source === 'library') return ImagePicker.launchImageLibraryAsync(OPTIONS);
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  return granted ? ImagePicker.launchCameraAsync(OPTIONS) : null;
};

/** Undefined when the writer backs out. */
export const pickPicture = async (source: PhotoSource) => {
  const result = await openPicker(source).catch((error: { code?: string }) => {
    if (error.code?.includes('PERMISSION')) return null;
    throw new PhotoError(source === 'camera' ? 'no_camera' : 'unreadable', error);
  });
  if (!result) throw new PhotoError('denied');
  return result.assets?.[0];
};

/** The picture that was being taken or chosen when Android closed the app, if there was one. */
export const interruptedPicture = async () => {
  const result = await ImagePicker.getPendingResultAsync().catch(() => null);
  return result && 'assets' in result ? result.assets?.[0] : undefined;
};

const encodeBothSizes = async ({ uri, mimeType, fileName }: Picture) => {
  try {
    const full = await toJpeg(uri, PhotoLimits.longestEdge.full);
    return { full, small: await toJpeg(uri, PhotoLimits.longestEdge.small) };
  } catch (error) {
    const isHeif = [mimeType, fileName].some((label) => /[./]hei[cf]$/i.test(label ?? ''));
    throw new PhotoError(isHeif ? 'heif' : 'unreadable', error);
  }
};

/** The picker's own format and sizes cannot be trusted, so every picture is encoded afresh. */
export const shelvePicture = async (picture: Picture, familyId: string, postId: string) => {
  const { full, small } = await encodeBothSizes(picture);
  if (full.bytes.byteLength > PhotoLimits.maxBytes) throw new PhotoError('too_large');

  const key = `${newId()}.jpg`;
  try {
    await unsentPhotos.put(unsentName(key, 'full'), full.bytes);
    await unsentPhotos.put(unsentName(key, 'small'), small.bytes);
  } catch (error) {
    throw new PhotoError('no_space', error);
  }
  return photoForPost({ key, width: full.width, height: full.height }, familyId, postId);
};
