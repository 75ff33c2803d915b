import type { DesignId } from '@/types/issues';

/** `short` fits under a thumbnail, and is part of `name`. */
export const DesignText = {
  formal: { name: 'Formal', short: 'Formal' },
  classroom: { name: 'School newspaper', short: 'School' },
  album: { name: 'Photo album', short: 'Album' },
  board: { name: 'Bulletin board', short: 'Board' },
  seasonal: { name: 'Seasonal newsletter', short: 'Seasonal' },
  mini: { name: 'Mini newspaper', short: 'Mini' },
} satisfies Record<DesignId, { name: string; short: string }>;

export const PickerText = {
  title: 'Design',
  locked: (name: string) => `${name}, locked`,
};

export const ViewerText = {
  thisWeek: 'This week',
  largePrint: 'Large print',
  previous: 'Previous page',
  next: 'Next page',
  onlyYou: 'Only you see this design',
  noIssue: {
    title: 'No issue for that week',
    body: 'A week gets an issue only when someone writes in it.',
  },
};

const pageRange = (first: number, last: number) =>
  first === last ? `${first}` : `${first} – ${last}`;

export const ShareText = {
  asImage: 'Share as image',
  options: 'Options',
  title: 'Share options',
  quality: {
    title: 'Quality',
    standard: 'Standard',
    high: 'High quality',
    width: (pixels: number) => `${pixels} px wide`,
  },
  thisPage: {
    label: 'Share this page',
    detail: (page: number, pages: number) =>
      pages === 1 ? 'One image, for any messenger' : `Page ${page}, as one image`,
  },
  allPages: {
    label: (pages: number) => (pages === 2 ? 'Share both pages' : `Share all ${pages} pages`),
    detail: 'An image for each page',
  },
  pdf: { label: 'Share as PDF', detail: 'Every page on A4, to print' },
  preparing: 'On the press',
  progress: (page: number, pages: number) =>
    pages === 1 ? 'Preparing the page' : `Preparing page ${page} of ${pages}`,
  prepared: (pages: number) => (pages === 1 ? 'The page is ready' : `${pages} pages are ready`),
  ready: 'Ready to send',
  inParts: 'The pages go in turn. Come back here after each share for the next.',
  part: (first: number, last: number) =>
    `${first === last ? 'Page' : 'Pages'} ${pageRange(first, last)}`,
  share: 'Share',
  sharePart: (part: string) => `Share ${part.toLowerCase()}`,
  waiting: 'Not shared yet',
  again: 'Share again',
  done: 'Done',
  saved: 'Saved to your downloads',
  stopped: 'Not sent',
  problem: {
    photo: {
      title: "A photo couldn't be loaded",
      body: 'The page would have a gap in it. Check your connection and try again.',
    },
    typeface: {
      title: "The design's lettering couldn't be loaded",
      body: 'Check your connection, then try again.',
    },
    device: {
      title: "The page couldn't be shared",
      body: 'This device may be short of space. Free some, then try again.',
    },
  },
};
