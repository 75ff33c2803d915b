/** Every typeface, by the family name that it is registered under. One file is one weight. */
export const Face = {
  serif: 'Lora_400Regular',
  serifItalic: 'Lora_400Regular_Italic',
  serifBold: 'Lora_700Bold',
  sans: 'Jost_400Regular',
  sansBold: 'Jost_600SemiBold',
  round: 'Fredoka_400Regular',
  roundBold: 'Fredoka_600SemiBold',
  hand: 'PatrickHand_400Regular',
  display: 'YoungSerif_400Regular',
} as const;

export type FaceName = (typeof Face)[keyof typeof Face];
