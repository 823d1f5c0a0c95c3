import { Inter_300Light } from '@expo-google-fonts/inter/300Light';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import cyrillic from '@fontsource-variable/inter/files/inter-cyrillic-wght-normal.woff2';
import greek from '@fontsource-variable/inter/files/inter-greek-wght-normal.woff2';
import extendedLatin from '@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2';
import latin from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
import vietnamese from '@fontsource-variable/inter/files/inter-vietnamese-wght-normal.woff2';
import icons from '@fontsource/material-icons/files/material-icons-icons-400-normal.woff2';
import { Asset } from 'expo-asset';
import { loadAsync } from 'expo-font';
import { Platform } from 'react-native';
import { fonts } from '@/theme.config';

const weights = { [fonts.light]: '300', [fonts.normal]: '400', [fonts.semibold]: '600', [fonts.bold]: '700' };

/** A browser tries the last one first, and fetches another only for a letter that it lacks. */
const alphabets = [
  { file: cyrillic, unicodeRange: 'U+400-4FF' },
  { file: greek, unicodeRange: 'U+370-3FF' },
  { file: vietnamese, unicodeRange: 'U+1EA0-1EFF' },
  { file: extendedLatin, unicodeRange: 'U+100-2FF, U+1E00-1E9F' },
  { file: latin },
];

function declare(family: string, file: number, descriptors: FontFaceDescriptors) {
  document.fonts.add(new FontFace(family, `url("${Asset.fromModule(file).uri}")`, descriptors));
}

/** A phone loads its fonts before the first screen. A browser fetches them as they are needed, and waits for none. */
export async function loadFonts() {
  if (Platform.OS !== 'web') {
    return loadAsync({ Inter_300Light, Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...MaterialIcons.font });
  }
  declare(fonts.icons, icons, { display: 'block' });
  for (const [family, weight] of Object.entries(weights)) {
    for (const { file, unicodeRange } of alphabets) declare(family, file, { weight, unicodeRange, display: 'swap' });
  }
}
