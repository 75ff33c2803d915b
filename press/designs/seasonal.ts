import { Face } from '@/constants/fonts';
import { PaperText } from '@/constants/strings/paper';
import { box, centreOf, figure, placed, rect, rule } from '@/press/art/figures';
import { autumn } from '@/press/art/seasons/autumn';
import { RIDGES, type Scene } from '@/press/art/seasons/scene';
import { spring } from '@/press/art/seasons/spring';
import { summer } from '@/press/art/seasons/summer';
import { winter } from '@/press/art/seasons/winter';
import { dateLabels, numberLabel } from '@/press/copy/folio';
import { joined, newsLabels } from '@/press/copy/labels';
import type { Season } from '@/press/copy/season';
import { FLUSH, type Design, type Folio, type Seam } from '@/press/design';
import {
  footLine,
  keyline,
  matterOf,
  nameplate,
  ornaments,
  runningHead,
} from '@/press/designs/furniture';
import { PAGE_WIDTH, type Mark } from '@/press/page';
import { setLabel } from '@/press/type/lines';

const SCENES: Record<Season, Scene> = { spring, summer, autumn, winter };

const INK = '#23262B';
const LEFT = 48;
const WIDTH = 984;

const DISPLAY = { face: Face.display, leading: 1.14 };
const CAPS = { face: Face.sansBold, leading: 1.5, caps: true };
const ITALIC = { face: Face.serifItalic, leading: 1.28 };

const sky = (scene: Scene, height: number): Mark => ({
  kind: 'sky',
  box: box(0, 0, PAGE_WIDTH, height),
  colors: scene.sky,
});

const masthead = (folio: Folio, scene: Scene, title: string) => {
  const color = scene.lettering;
  const { label } = folio.print;
  return [
    sky(scene, 300),
    ...scene.landscape,
    figure(RIDGES.page, { fill: scene.paper }),
    ...setLabel(
      joined(title, numberLabel(folio)),
      { ...CAPS, color },
      label,
      box(150, 26, 780, 40),
      'center',
    ),
    ...nameplate(folio, { ...DISPLAY, color }, box(154, 64, 772, 128), 112, 'center'),
    ...setLabel(
      dateLabels(folio),
      { ...ITALIC, color },
      Math.max(26, label),
      box(240, 194, 600, 38),
      'center',
    ),
  ];
};

/** The same hills, lifted to the top of the page. */
const slimHead = (folio: Folio, scene: Scene) => {
  const color = scene.lettering;
  const hills = [
    figure(RIDGES.near, { fill: scene.rule }),
    figure(RIDGES.page, { fill: scene.paper }),
  ];
  return [
    sky(scene, 146),
    ...placed(hills, [0, -150]),
    ...runningHead(folio, { ...DISPLAY, color }, { ...CAPS, color }, box(LEFT, 18, WIDTH, 80), 56),
  ];
};

const garland = ({ box: seam, depth }: Seam, scene: Scene) => {
  if (seam.width === 0 || depth > 0) return [rule(seam, 1.5, scene.rule)];
  const arm = seam.width / 2 - 26;
  return [
    ...[seam.x, seam.x + seam.width - arm].map((x) =>
      rule({ ...seam, x, width: arm }, 2, scene.rule),
    ),
    ...placed(scene.emblem, centreOf(seam), 0.68),
  ];
};

export const seasonal = (season: Season): Design => {
  const scene = SCENES[season];
  return {
    paper: scene.paper,
    areas: { front: box(LEFT, 314, WIDTH, 1140), following: box(LEFT, 164, WIDTH, 1290) },
    gap: 34,
    perPage: 6,
    leads: [[12], [7, 8], [12], [6]],
    type: {
      kicker: { ...CAPS, color: scene.accent },
      headline: { ...DISPLAY, color: scene.deep },
      body: { face: Face.serif, color: INK, leading: 1.33 },
      quote: { ...ITALIC, color: INK },
      byline: { ...CAPS, color: scene.accent },
    },
    headlines: { least: 1.2, usual: 1.4, lead: 2.4 },
    labels: newsLabels,
    photos: { usual: 0.045, lead: 0.125, asideCost: 1, radius: 18, first: () => true },
    insets: {
      photo: FLUSH,
      note: { x: 22, top: 16, bottom: 12 },
      poster: { x: 56, top: 44, bottom: 44 },
    },

    furnish: (folio) => [
      ...(folio.index === 0
        ? masthead(folio, scene, PaperText.newsletter[season])
        : slimHead(folio, scene)),
      rect(box(0, 1472, PAGE_WIDTH, 56), { fill: scene.deep }),
      ...footLine(
        folio,
        { ...ITALIC, color: '#FFFFFF' },
        box(LEFT, 1480, WIDTH, 40),
        PaperText.withLove,
      ),
    ],
    dress: (cell) => [
      ...(cell.picture ? [] : [rect(cell.box, { fill: scene.panel }, 18)]),
      ...ornaments(cell, ([x, y], scale) =>
        [-1, 0, 1].flatMap((side) =>
          placed(
            scene.emblem,
            [x + side * 84 * scale, y],
            (side === 0 ? 1.7 : 1) * scale,
            side * 20,
          ),
        ),
      ),
      ...keyline(cell, scene.rule),
      ...matterOf(cell),
    ],
    divide: (seam) => garland(seam, scene),
  };
};
