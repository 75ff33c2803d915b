import { asOneLine } from '@/press/copy/clean';
import { headlineOf } from '@/press/copy/headline';
import { spokenOf } from '@/press/copy/labels';
import type { Design, Print } from '@/press/design';
import type { Matter } from '@/press/layout/set-articles';
import type { Box } from '@/press/page';
import { downFrom, galleyOf, leadingOf, setLines } from '@/press/type/lines';
import { wrap } from '@/press/type/wrap';
import type { Article } from '@/types/articles';

const COLUMN_GAP = 40;
const LEADER_ROOM = 30;
/** Entries that are spread further apart than this get a line between them. */
const RULED_SPACE = 10;
/** In ems of an entry. */
const ROW_SPACE = { least: 0.24, most: 2.2 };
const LEAST_MEASURE = 7;
/** In label sizes. */
const HEADING = 1.7;
/** In body sizes, the largest first. */
const SIZES = [2.6, 2.1, 1.75, 1.5, 1.3, 1.15, 1];

const sum = (rows: { height: number }[]) => rows.reduce((total, row) => total + row.height, 0);

/** Articles as a list of headlines, each led by dots to its author. */
export const headlineList = (articles: Article[], design: Design, print: Print) => {
  const { entry, author, heading, leader, seam } = design.digest!;
  const fullWidth = design.areas.front.width;
  const headingHeight = HEADING * print.label;
  const entries = articles.map((article) => ({
    article,
    title: galleyOf(asOneLine(headlineOf(article)), entry),
    writer: galleyOf(asOneLine(article.authorName), author),
  }));

  const rowOf = (
    { article, title, writer }: (typeof entries)[number],
    size: number,
    width: number,
  ) => {
    const name = wrap(writer, width / print.label);
    const nameLeading = print.label * leadingOf(writer, author);
    const beside = (width - name.widest * print.label - LEADER_ROOM) / size;
    // The name shares the last line if that leaves it room, or if narrower lines would.
    const wide = wrap(title, width / size);
    const crowded = wide.widths.at(-1)! > beside;
    const below =
      name.ends.length > 1 || (crowded && beside < Math.max(LEAST_MEASURE, title.widestPiece));
    const text = crowded && !below ? wrap(title, beside) : wide;
    const leading = size * leadingOf(title, entry);
    const typeHeight = text.ends.length * leading + (below ? name.ends.length * nameLeading : 0);
    return {
      article,
      text,
      leading,
      name,
      nameLeading,
      below,
      height: typeHeight + size * ROW_SPACE.least,
    };
  };

  const arrange = (from: number, to: number, times: number, count: 1 | 2) => {
    const size = Math.round(print.body * times);
    const width = (fullWidth - COLUMN_GAP * (count - 1)) / count;
    const rows = entries.slice(from, to).map((each) => rowOf(each, size, width));
    let turn = 0;
    for (let left = sum(rows) / count; turn < rows.length && left >= rows[turn]!.height / 2 - 1;) {
      left -= rows[turn++]!.height;
    }
    const columns = [rows.slice(0, turn), rows.slice(turn)];
    return { size, width, columns, height: headingHeight + Math.max(...columns.map(sum)) };
  };

  /** The largest setting that fits a height, or else the lowest. One column reads best. */
  const settingFor = (from: number, to: number, height: number, largest = Infinity) => {
    for (const count of [1, 2] as const) {
      for (const times of SIZES.filter((each) => each <= largest)) {
        const setting = arrange(from, to, times, count);
        if (setting.height <= height + 0.01) return setting;
      }
    }
    return [arrange(from, to, 1, 1), arrange(from, to, 1, 2)].reduce((a, b) =>
      b.height < a.height ? b : a,
    );
  };

  const setRow = (row: ReturnType<typeof rowOf>, size: number, box: Box): Matter => {
    const { article, text, leading, name, nameLeading, below } = row;
    const top = box.y + (box.height - row.height + size * ROW_SPACE.least) / 2;
    const title = setLines(
      text,
      { size, color: entry.color, align: 'left', role: 'headline' },
      downFrom(box.x, top, box.width, leading),
    );
    const { x, width, baseline } = title.at(-1)!;
    const signature = setLines(
      name,
      { size: print.label, color: author.color, align: 'right', role: 'byline' },
      downFrom(box.x, top + title.length * leading, box.width, nameLeading),
    ).map((line) => (below ? line : { ...line, baseline }));
    const from = below ? box.x : x + width;
    const { x: to, baseline: y } = signature[0]!;
    const dots = to - from < LEADER_ROOM ? [] : leader({ x: from, y, width: to - from, height: 0 });
    return {
      marks: [
        ...dots,
        ...[...title, ...signature].map((line) => ({ ...line, articleId: article.id })),
      ],
      places: [{ id: article.id, box, spoken: spokenOf(article) }],
    };
  };

  return {
    count: entries.length,
    /** The height of a run of entries, set as large as `room` and `largest`, in body sizes, allow. */
    heightOf: (from: number, to: number, room = 0, largest = 0) =>
      settingFor(from, to, room, largest).height,
    set: (from: number, to: number, area: Box): Matter => {
      const { size, width, columns } = settingFor(from, to, area.height);
      const rows = columns.flatMap((column, index) => {
        const spare = area.height - headingHeight - sum(column);
        const extra = Math.min(size * ROW_SPACE.most, spare / column.length);
        let y = area.y + headingHeight;
        return column.map((row) => {
          const box = {
            x: area.x + index * (width + COLUMN_GAP),
            y,
            width,
            height: row.height + extra,
          };
          y += box.height;
          const { marks, places } = setRow(row, size, box);
          const ruled = extra > RULED_SPACE && row !== column.at(-1);
          return { places, marks: ruled ? [...marks, ...seam({ ...box, y, height: 0 })] : marks };
        });
      });
      const gutter = {
        x: area.x + area.width / 2,
        y: area.y + headingHeight,
        width: 0,
        height: area.height - headingHeight,
      };
      return {
        marks: [
          ...heading({ ...area, height: headingHeight }, print),
          ...(columns[1]!.length > 0 ? seam(gutter) : []),
          ...rows.flatMap((row) => row.marks),
        ],
        places: rows.flatMap((row) => row.places),
      };
    },
  };
};

export type HeadlineList = ReturnType<typeof headlineList>;
