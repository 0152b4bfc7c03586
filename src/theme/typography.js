// The bundled fonts and the text styles. No style fixes a line height, so text can scale.
import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Platform } from 'react-native';

const FACES = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold };

/** Every font that the app draws with, by family name. */
export const FONTS = { ...FACES, ...Ionicons.font };

// A phone finds its own font for Thai or Arabic digits; a browser has to be told where to look.
const face = (name) => ({ fontFamily: Platform.OS === 'web' ? `${name}, sans-serif` : name });
const [regular, semibold, bold] = Object.keys(FACES).map(face);

export const typography = {
  hero: { ...bold, fontSize: 84 },
  compactHero: { ...bold, fontSize: 64 },
  total: { ...bold, fontSize: 32, letterSpacing: -0.6 },
  title: { ...bold, fontSize: 26, letterSpacing: -0.5 },
  heading: { ...bold, fontSize: 20, letterSpacing: -0.3 },
  strong: { ...semibold, fontSize: 15 },
  body: { ...regular, fontSize: 15 },
  small: { ...semibold, fontSize: 13 },
  note: { ...regular, fontSize: 12 },
  tab: { ...semibold, fontSize: 11 },
  section: { ...semibold, fontSize: 11, letterSpacing: 0.9, textTransform: 'uppercase' },
};
