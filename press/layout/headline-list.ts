import { asOneLine } from '@/press/copy/clean';
import { headlineOf } from '@/press/copy/headline';
import { spokenOf } from '@/press/copy/labels';
import type { Design, Print } from '@/press/design';
import type { Matter } from '@/press/layout/set-articles';
import type { Box } from '@/press/page';
import { downFrom, galleyOf, leadingOf, setLines } from '@/press/type/lines';
import { balance, wrap } from '@/press/type/wrap';
import type { Article } from '@/types/articles';

const COLUMN_GAP = 40;
const LEADER_ROOM = 30;
/** In ems of an entry. */
const ROW_SPACE = { least: 0.24, most: 2.2 };
const LEAST_MEASURE = 9;
/** In label sizes. */
const HEADING = 2.6;
/** In body sizes, the largest first. */
const SIZES = [2.6, 2.1, 1.75, 1.5, 1.3, 1.15, 1];

const sum = (rows: { height: number }[]) => rows.reduce((total, row) => total + row.height, 0);

/** Articles as a list of headlines, each led by dots to its author. */
export const headlineList = (articles: Article[], design: Design, print: Print) => {
  const { entry, author, heading, leader } = design.digest!;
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
    const below = name.ends.length > 1 || beside < Math.min(LEAST_MEASURE, title.widestParagraph);
    const text = wrap(title, below ? width / size : beside);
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

  /** The largest setting that fits a height, or else the lowest. A short list keeps to one column. */
  const settingFor = (from: number, to: number, height: number, largest = Infinity) => {
    const counts = to - from > 3 ? ([1, 2] as const) : ([1] as const);
    for (const times of SIZES.filter((each) => each <= largest)) {
      for (const count of counts) {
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
      balance(text),
      { size, color: entry.color, align: 'left', role: 'headline' },
      downFrom(box.x, top, box.width, leading),
    );
    const { x, width, baseline } = title.at(-1)!;
    const signature = setLines(
      name,
      { size: print.label, color: author.color, align: 'right', role: 'byline' },
      downFrom(box.x, top + title.length * leading, box.width, nameLeading),
    ).map((line) => (below ? line : { ...line, baseline }));
    const dots = below
      ? []
      : leader({ x: x + width, y: baseline, width: signature[0]!.x - x - width, height: 0 });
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
    heightOf: (from: number, to: number, room = 0, largest = 1) =>
      settingFor(from, to, room, room > 0 ? largest : 0).height,
    set: (from: number, to: number, area: Box): Matter => {
      const { size, width, columns, height } = settingFor(from, to, area.height);
      const longest = Math.max(...columns.map((column) => column.length));
      const extra = Math.min(size * ROW_SPACE.most, (area.height - height) / longest);
      const rows = columns.flatMap((column, index) => {
        let y = area.y + headingHeight;
        return column.map((row) => {
          const box = {
            x: area.x + index * (width + COLUMN_GAP),
            y,
            width,
            height: row.height + extra,
          };
          y += box.height;
          return setRow(row, size, box);
        });
      });
      return {
        marks: [
          ...heading({ ...area, height: headingHeight }, print),
          ...rows.flatMap((row) => row.marks),
        ],
        places: rows.flatMap((row) => row.places),
      };
    },
  };
};

export type HeadlineList = ReturnType<typeof headlineList>;
