import { Fredoka_400Regular } from '@expo-google-fonts/fredoka/400Regular';
import { Fredoka_600SemiBold } from '@expo-google-fonts/fredoka/600SemiBold';
import { Jost_400Regular } from '@expo-google-fonts/jost/400Regular';
import { Jost_600SemiBold } from '@expo-google-fonts/jost/600SemiBold';
import { Lora_400Regular } from '@expo-google-fonts/lora/400Regular';
import { Lora_400Regular_Italic } from '@expo-google-fonts/lora/400Regular_Italic';
import { Lora_700Bold } from '@expo-google-fonts/lora/700Bold';
import { PatrickHand_400Regular } from '@expo-google-fonts/patrick-hand/400Regular';
import { YoungSerif_400Regular } from '@expo-google-fonts/young-serif/400Regular';
import { loadAsync, type FontSource } from 'expo-font';

import type { FaceName } from '@/constants/fonts';

const FILES: Record<FaceName, FontSource> = {
  Fredoka_400Regular,
  Fredoka_600SemiBold,
  Jost_400Regular,
  Jost_600SemiBold,
  Lora_400Regular,
  Lora_400Regular_Italic,
  Lora_700Bold,
  PatrickHand_400Regular,
  YoungSerif_400Regular,
};

// In a browser, expo-font's own `isLoaded` is true from the moment that a font is asked for.
const loaded = new Set<FaceName>();

export const facesAreLoaded = (faces: readonly FaceName[]) =>
  faces.every((face) => loaded.has(face));

export const loadFaces = (faces: readonly FaceName[]) =>
  Promise.all(faces.map((face) => loadAsync(face, FILES[face]).then(() => loaded.add(face))));
