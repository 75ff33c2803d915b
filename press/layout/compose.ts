// Turns one article's shape into placed lines and a placed photo.
import type { Cell } from '@/press/design';
import { COLUMN_GAP, dropCapSize, type Body } from '@/press/layout/body';
import type { Brief } from '@/press/layout/brief';
import { fitOf, giveOf } from '@/press/layout/fit';
import type { Head } from '@/press/layout/head';
import { Gap, type Shape } from '@/press/layout/shapes';
import { LEAN, type Align, type Box } from '@/press/page';
import { directionAt } from '@/press/type/direction';
import { downFrom, leadingOf, setLines } from '@/press/type/lines';
import { balance, wrap } from '@/press/type/wrap';

/** Where a block of type starts, and which edge its labels keep. */
type Column = { x: number; y: number; width: number; align: Align };

const paragraphAlign = ({ align }: Column) => (align === 'center' ? align : 'start');

const setHead = ({ design: { type }, story, label, badge }: Brief, head: Head, column: Column) => {
  const { kicker, kickerHeight, size, indent } = head;
  const { align } = column;
  // Evening out the lines would only move the place where a long word is cut.
  const headline = head.headline.galley === story.headline ? balance(head.headline) : head.headline;
  const leading = size * leadingOf(headline.galley, type.headline);
  const spare = head.height - kickerHeight - headline.ends.length * leading;
  const x = align === 'left' ? column.x + indent : column.x;
  const y = column.y + (indent > 0 ? spare / 2 : spare);
  const width = column.width - indent;

  const lines = [
    ...(kicker
      ? setLines(
          kicker,
          { size: label, color: type.kicker.color, align, role: 'kicker' },
          downFrom(x, y, width, kickerHeight / kicker.ends.length),
        )
      : []),
    ...setLines(
      headline,
      { size, color: type.headline.color, align, role: 'headline' },
      downFrom(x, y + kickerHeight, width, leading),
    ),
  ];
  const badgeBox = {
    x: column.x + (column.width - badge) * LEAN[align],
    y: column.y + (indent > 0 ? Math.max(0, kickerHeight + leading - badge) / 2 : 0),
    width: badge,
    height: badge,
  };
  return { lines, badge: badge > 0 ? badgeBox : null };
};

/** `opening` is the height added to each line, and before the byline. */
const setBody = (
  brief: Brief,
  body: Body,
  column: Column,
  opening: { line: number; gap: number },
) => {
  const { design, label } = brief;
  const { voice, columns, rows, notch, byline, bylineHeight } = body;
  const { size, style, initial } = voice;
  const width = (column.width - COLUMN_GAP * (columns - 1)) / columns;
  const leading = body.leading + opening.line;
  const evened = !notch && column.align === 'center' && (bylineHeight > 0 || !byline);
  const setting = { size, color: style.color, role: 'body' } as const;

  const slot = (index: number): Box => {
    const cut = notch && index < notch.lines ? width - notch.measure * size : 0;
    const x = column.x + Math.floor(index / rows) * (width + COLUMN_GAP);
    const y = column.y + (index % rows) * leading;
    return {
      x: initial || column.align === 'right' ? x + cut : x,
      y,
      width: width - cut,
      height: leading,
    };
  };
  const text = evened ? balance(body.text) : body.text;
  const lines = setLines(text, { ...setting, align: paragraphAlign(column) }, slot);
  const lastBaseline = lines[rows - 1]!.baseline;

  if (initial && notch) {
    const capSetting = {
      ...setting,
      size: Math.floor(size * dropCapSize(leading / size)),
      align: 'left' as const,
    };
    const [cap] = setLines(wrap(initial, Infinity), capSetting, downFrom(column.x, 0, width, 0));
    lines.unshift({ ...cap!, baseline: lines[notch.lines - 1]!.baseline });
  }
  if (!byline) return lines;

  const padding = design.byline?.padding ?? 0;
  const far =
    column.align !== 'center' &&
    (design.byline?.far || (bylineHeight === 0 && rows * columns === text.ends.length));
  const opposite = column.align === 'left' ? 'right' : 'left';
  const signature = setLines(
    byline,
    {
      size: label,
      color: design.type.byline.color,
      align: far ? opposite : column.align,
      role: 'byline',
    },
    downFrom(
      column.x + column.width - width + padding,
      column.y + rows * leading + opening.gap,
      width - 2 * padding,
      bylineHeight / byline.ends.length,
    ),
  );
  return [
    ...lines,
    ...signature.map((line) => (bylineHeight > 0 ? line : { ...line, baseline: lastBaseline })),
  ];
};

/** A few lines, which can be centred under a centred photo. */
const isCaption = ({ columns, notch, rows, bylineHeight }: Body) =>
  columns === 1 && !notch && rows < 6 && bylineHeight > 0;

/** `flipped` puts a photo that stands beside the text on the right. */
export const compose = (brief: Brief, shape: Shape, box: Box, flipped: boolean): Cell => {
  const { story, design, inset, poster } = brief;
  const { article } = story;
  const { form, head, body } = shape;
  const x = box.x + inset.x;
  const width = box.width - 2 * inset.x;
  const height = box.height - inset.top - inset.bottom;
  const mat = design.photos.mat ?? 0;
  const fit = fitOf(brief, shape, height);
  const mount = { width: fit.photoWidth + 2 * mat, height: fit.photoHeight + 2 * mat };

  // Spare height first opens the gaps and the lines a little. What is left stays blank.
  const give = giveOf(shape);
  const opened = Math.max(0, Math.min(1, fit.slack / (give.gaps + give.lines)));
  const gap = (give.gaps * opened) / 2;
  const opening = { line: (give.lines * opened) / body.rows, gap };
  const blank = fit.slack - give.lines * opened - gap * (body.bylineHeight > 0 ? 2 : 1);
  const sided = form === 'beside' || form === 'banner';
  const unused = sided ? Math.min(blank, fit.underPhoto) : blank;
  const framed = brief.centred || poster || inset.top > 0;
  const top = box.y + inset.top + (framed ? unused / 2 : 0);

  const fromRight = story.body.bidirectional && directionAt(story.body.text, 0) === 'rtl';
  const narrowPhoto = form === 'stack' && mount.width < width - 1;
  const centred = brief.centred || (narrowPhoto && isCaption(body));
  const align = centred ? 'center' : fromRight ? 'right' : 'left';
  const photoRight = form === 'around' ? !fromRight : flipped;
  const whole = { x, y: top, width, align } as const;
  const aside = { ...whole, x: photoRight ? x : x + width - body.width, width: body.width };

  const heading: Column = form === 'beside' ? aside : { ...whole };
  if (narrowPhoto) heading.align = head.indent > 0 ? 'left' : 'center';
  const text: Column = sided ? { ...aside } : { ...whole };
  const photo = { x: photoRight ? x + width - mount.width : x, y: top };
  if (form === 'stack') {
    const first = article && !narrowPhoto && design.photos.first(article, brief.lead);
    photo.x = x + (width - mount.width) / 2;
    if (first) heading.y += mount.height + 2 * Gap.atPhoto - Gap.underHead + gap / 2;
    else photo.y += head.height + Gap.atPhoto + gap / 2;
    text.y += head.height + mount.height + 2 * Gap.atPhoto + gap;
  } else if (form === 'banner' || form === 'around') {
    text.y = photo.y = top + head.height + Gap.atPhoto;
    if (form === 'around') photo.y += Gap.atPhoto / 2;
  } else {
    if (form === 'beside' && poster) heading.y += (blank - unused) / 2;
    text.y = heading.y + head.height + Gap.underHead + gap;
  }

  const { lines, badge } = setHead(brief, head, heading);
  const articleId = article?.id;
  return {
    article,
    rank: story.rank,
    box,
    content: { x, y: top, width, height: height - unused },
    lines: [...lines, ...setBody(brief, body, text, opening)].map((line) => ({
      ...line,
      articleId,
    })),
    picture: article?.photo
      ? {
          kind: 'picture',
          photo: article.photo,
          box: {
            x: photo.x + mat,
            y: photo.y + mat,
            width: fit.photoWidth,
            height: fit.photoHeight,
          },
          radius: design.photos.radius ?? 0,
          articleId,
        }
      : null,
    badge,
    poster: inset === design.insets.poster,
  };
};
