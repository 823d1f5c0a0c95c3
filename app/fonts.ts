import { Inter_300Light } from '@expo-google-fonts/inter/300Light';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { Asset } from 'expo-asset';
import { loadAsync } from 'expo-font';
import { Platform } from 'react-native';
import { fonts } from '@/theme.config';

const weights = { [fonts.light]: '300', [fonts.normal]: '400', [fonts.semibold]: '600', [fonts.bold]: '700' };

function declare(family: string, file: number, descriptors: FontFaceDescriptors) {
  document.fonts.add(new FontFace(family, `url("${Asset.fromModule(file).uri}")`, descriptors));
}

/** A phone loads its fonts before the first screen. A browser fetches them as they are needed, and waits for none. */
export async function loadFonts() {
  if (Platform.OS === 'web') {
    // Required in this branch, so that they stay out of the phones' bundles.
    const icons: number = require('@fontsource/material-icons/files/material-icons-icons-400-normal.woff2');
    // The last one is tried first, and another is fetched only for a letter that it lacks.
    const alphabets: Record<string, number> = {
      'U+400-4FF': require('@fontsource-variable/inter/files/inter-cyrillic-wght-normal.woff2'),
      'U+370-3FF': require('@fontsource-variable/inter/files/inter-greek-wght-normal.woff2'),
      'U+1EA0-1EFF': require('@fontsource-variable/inter/files/inter-vietnamese-wght-normal.woff2'),
      'U+100-2FF, U+1E00-1E9F': require('@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2'),
      'U+0-22FF': require('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2'),
    };
    declare(fonts.icons, icons, { display: 'block' });
    for (const [unicodeRange, file] of Object.entries(alphabets)) {
      for (const [family, weight] of Object.entries(weights))
        declare(family, file, { weight, unicodeRange, display: 'swap' });
    }
  } else {
    await loadAsync({ Inter_300Light, Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...MaterialIcons.font });
  }
}
