import { Face, type FaceName } from '@/constants/fonts';

export type TypeStyle = {
  face: FaceName;
  size: number;
  leading: number;
  tracking?: number;
  capitals?: boolean;
  /** How far the system's text size may enlarge it. Type that starts large needs less. */
  maxScale: number;
};

export const TypeScale = {
  nameplate: { face: Face.serifBold, size: 42, leading: 52, tracking: -0.8, maxScale: 1 },
  display: { face: Face.serifBold, size: 34, leading: 42, tracking: -0.4, maxScale: 1.3 },
  headline: { face: Face.serifBold, size: 28, leading: 35, tracking: -0.3, maxScale: 1.5 },
  title: { face: Face.serifBold, size: 21, leading: 27, maxScale: 1.6 },
  reading: { face: Face.serif, size: 18, leading: 27, maxScale: 2 },
  excerpt: { face: Face.serif, size: 16, leading: 23, maxScale: 2 },
  aside: { face: Face.serifItalic, size: 17, leading: 24, maxScale: 2 },
  body: { face: Face.sans, size: 16, leading: 23, maxScale: 2 },
  input: { face: Face.sans, size: 18, leading: 26, maxScale: 2 },
  strong: { face: Face.sansBold, size: 16, leading: 23, maxScale: 2 },
  button: { face: Face.sansBold, size: 18, leading: 24, maxScale: 1.7 },
  small: { face: Face.sans, size: 14, leading: 20, maxScale: 1.7 },
  smallStrong: { face: Face.sansBold, size: 14, leading: 20, maxScale: 1.7 },
  label: {
    face: Face.sansBold,
    size: 13,
    leading: 18,
    tracking: 1.2,
    capitals: true,
    maxScale: 1.7,
  },
} satisfies Record<string, TypeStyle>;

export type TypeKind = keyof typeof TypeScale;

/** The faces that screens use. The others belong to page designs and load with them. */
export const SCREEN_FACES = [...new Set(Object.values(TypeScale).map(({ face }) => face))];
