/** What the app must multiply text sizes by. Phones apply the user's text size themselves. */
export const TEXT_SCALE: number = 1;
