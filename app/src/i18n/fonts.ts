import type { Language } from '@bidtayaar/core';
import { NotoSansBengali_400Regular } from '@expo-google-fonts/noto-sans-bengali/400Regular';
import { NotoSansBengali_700Bold } from '@expo-google-fonts/noto-sans-bengali/700Bold';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';
import { NotoSansTamil_400Regular } from '@expo-google-fonts/noto-sans-tamil/400Regular';
import { NotoSansTamil_700Bold } from '@expo-google-fonts/noto-sans-tamil/700Bold';
import { NotoSansTelugu_400Regular } from '@expo-google-fonts/noto-sans-telugu/400Regular';
import { NotoSansTelugu_700Bold } from '@expo-google-fonts/noto-sans-telugu/700Bold';
import { loadAsync } from 'expo-font';
import { LANGUAGE_PACKS } from './languages';

const FONT_FILES = {
  Devanagari: { regular: NotoSansDevanagari_400Regular, bold: NotoSansDevanagari_700Bold },
  Bengali: { regular: NotoSansBengali_400Regular, bold: NotoSansBengali_700Bold },
  Tamil: { regular: NotoSansTamil_400Regular, bold: NotoSansTamil_700Bold },
  Telugu: { regular: NotoSansTelugu_400Regular, bold: NotoSansTelugu_700Bold },
};

/** Each weight is a family of its own: with `fontWeight`, Android drops a loaded font for the system's. */
export function fontFamily(language: Language, isBold = false): string {
  return `NotoSans${LANGUAGE_PACKS[language].script}_${isBold ? '700Bold' : '400Regular'}`;
}

/** Never rejects: without its font, text still shows in the phone's own. */
export async function loadFonts(language: Language): Promise<void> {
  const { regular, bold } = FONT_FILES[LANGUAGE_PACKS[language].script];
  await loadAsync({ [fontFamily(language)]: regular, [fontFamily(language, true)]: bold }).catch(
    () => undefined,
  );
}
