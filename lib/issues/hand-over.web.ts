import type { Handover, SharedFile } from '@/types/sharing';

/** Chromium refuses more than ten files in one share, or in one burst of downloads. */
export const FILES_PER_SHARE = 10;

const DOWNLOAD_STARTS_WITHIN_MS = 60_000;

const download = (files: File[]): Handover => {
  for (const file of files) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(file);
    link.download = file.name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_STARTS_WITHIN_MS);
  }
  return 'downloaded';
};

export const handOver = async (shared: SharedFile[]): Promise<Handover> => {
  const files = shared.map(({ name, type, bytes }) => new File([bytes], name, { type }));
  if (!navigator.canShare?.({ files })) return download(files);
  if (!navigator.userActivation.isActive) return 'needsTap';
  try {
    await navigator.share({ files });
    return 'offered';
  } catch (error) {
    return (error as Error).name === 'AbortError' ? 'cancelled' : download(files);
  }
};
