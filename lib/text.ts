/** Text as it is stored: composed, and without space at either end. */
export const tidy = (text: string) => text.normalize('NFC').trim();

/** Length as the database counts it. */
export const lengthOf = (text: string) => [...tidy(text)].length;
