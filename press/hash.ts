/** FNV-1a. The press's only source of variety, so the same input always gives the same page. */
const hashOf = (text: string) => {
  let hash = 0x811c9dc5;
  for (let i = 0; i < text.length; i++) hash = Math.imul(hash ^ text.charCodeAt(i), 0x01000193);
  return hash >>> 0;
};

export const pickBy = <T>(seed: string, choices: readonly T[]) =>
  choices[hashOf(seed) % choices.length]!;

/** Numbers from `least` up to `most` that look random, and are the same for the same seed. */
export const diceOf = (seed: string) => {
  let state = hashOf(seed);
  return (least = 0, most = 1) => {
    state = (state + 0x9e3779b9) | 0;
    const mixed = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    const again = Math.imul(mixed ^ (mixed >>> 15), 0x735a2d97);
    return least + (((again ^ (again >>> 15)) >>> 0) / 2 ** 32) * (most - least);
  };
};

export type Dice = ReturnType<typeof diceOf>;
