// Reads each typeface's advance widths from its font file, for the press to measure text with.
import { readFileSync, writeFileSync } from 'node:fs';
import { create, type Font } from 'fontkit';

import { Face } from '@/constants/fonts';

const OUTPUT = 'press/type/metrics.generated.ts';
/** Past the currency signs and "™", these fonts hold only symbols that nobody types. */
const LAST_CODE_POINT = 0x2122;

const fileOf = (face: string) => {
  const [family = '', ...weight] = face.split('_');
  const folder = family.replace(/(?<=.)(?=[A-Z])/g, '-').toLowerCase();
  return `node_modules/@expo-google-fonts/${folder}/${weight.join('_')}/${face}.ttf`;
};

const metricsOf = (face: string) => {
  const font = create(readFileSync(fileOf(face))) as Font;
  const perMille = (units: number) => Math.ceil((units * 1000) / font.unitsPerEm);
  const runs: number[][] = [];
  let next = -1;
  for (let code = 0x20; code <= LAST_CODE_POINT; code++) {
    if (!font.hasGlyphForCodePoint(code)) continue;
    if (code !== next) runs.push([code]);
    // A few letters are kerned away from their own kind, which adds up in "Wowwwwww".
    const alone = font.glyphForCodePoint(code).advanceWidth;
    const doubled = font.layout(String.fromCodePoint(code, code)).advanceWidth - alone;
    runs.at(-1)!.push(perMille(Math.max(alone, doubled)));
    next = code + 1;
  }
  return { drop: perMille((font.ascent + font.descent) / 2), runs };
};

const entries = Object.values(Face).map((face) => `  ${face}: ${JSON.stringify(metricsOf(face))},`);

writeFileSync(
  OUTPUT,
  `// Made by \`npm run make:metrics\`. In thousandths of an em.
// \`drop\` is how far the baseline lies below the middle of a line.
// Each run is a code point, then the advances of that character and of those that follow it.
export const METRICS = {
${entries.join('\n')}
};
`,
);
