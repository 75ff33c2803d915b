/** FNV-1a. The press's only source of variety, so the same input always gives the same page. */
export const hashOf = (text: string) => {
  let hash = 0x811c9dc5;
  for (let i = 0; i < text.length; i++) hash = Math.imul(hash ^ text.charCodeAt(i), 0x01000193);
  return hash >>> 0;
};

export const pickBy = <T>(seed: string, choices: readonly T[]) =>
  choices[hashOf(seed) % choices.length]!;
