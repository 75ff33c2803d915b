import { seasonOf } from '@/press/copy/season';
import type { Design } from '@/press/design';
import { album } from '@/press/designs/album';
import { board } from '@/press/designs/board';
import { classroom } from '@/press/designs/classroom';
import { formal } from '@/press/designs/formal';
import { mini } from '@/press/designs/mini';
import { seasonal } from '@/press/designs/seasonal';
import type { DesignId, Edition } from '@/types/issues';

/** Each is behind a function, so the app loads only the designs that it shows. */
export const DESIGNS: Record<DesignId, (edition: Edition) => Design> = {
  formal: () => formal,
  classroom: () => classroom,
  album: () => album,
  board: () => board,
  seasonal: ({ weekStart, timeZone }) => seasonal(seasonOf(weekStart, timeZone)),
  mini: () => mini,
};
