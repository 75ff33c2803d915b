import { decode, encode } from 'fast-png';

/** A PNG laid on white, or null if nothing shows through it. */
export const flattenOnWhite = (png: ArrayBuffer) => {
  const { width, height, data, depth, channels } = decode(png);
  const hasAlpha = channels === 2 || channels === 4;
  if (!hasAlpha) return null;

  const full = 2 ** depth - 1;
  let showsThrough = false;
  for (let alpha = channels - 1; alpha < data.length; alpha += channels) {
    const opacity = data[alpha]! / full;
    if (opacity === 1) continue;
    showsThrough = true;
    for (let colour = alpha - channels + 1; colour < alpha; colour += 1) {
      data[colour] = Math.round(full - (full - data[colour]!) * opacity);
    }
    data[alpha] = full;
  }
  // The file is read once and deleted, so compressing it would be wasted time.
  return showsThrough
    ? encode({ width, height, data, depth, channels }, { zlib: { level: 0 } })
    : null;
};
