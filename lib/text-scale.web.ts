const DEFAULT_ROOT_SIZE = 16;

/** The browser's font-size setting, which React Native for Web does not apply. */
export const TEXT_SCALE =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_SIZE;
