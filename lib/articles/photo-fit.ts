import type { Photo } from '@/types/articles';

/** The largest size at which the whole photo fits a box. */
export const fitPhoto = ({ width, height }: Photo, boxWidth: number, boxHeight: number) => {
  const scale = Math.min(boxWidth / width, boxHeight / height);
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
};
