// The words that every design prints around its articles.
import { PaperText } from '@/constants/strings/paper';
import { weekLabel } from '@/press/copy/dates';
import type { Folio } from '@/press/design';

export const numberLabel = ({ number }: Folio) =>
  number === null ? PaperText.earlyEdition : PaperText.issueNumber(number);

/** The longer wording first. */
export const dateLabels = ({ weekStart }: Folio) => [
  weekLabel(weekStart, { year: true }),
  weekLabel(weekStart, { year: true, short: true }),
];

/** The days over the year, for a stamp or a sticky note. */
export const stackedDates = (folio: Folio) => dateLabels(folio)[1]!.replace(', ', '\n');

export const pageLabel = ({ index, pageCount }: Folio) => PaperText.pageOf(index + 1, pageCount);

/** With every name, and then with none, for when they are too many. */
export const creditLabels = ({ writers }: Folio, wording: (names: string) => string) => [
  wording(PaperText.names(writers)),
  wording(PaperText.allOfUs),
];
