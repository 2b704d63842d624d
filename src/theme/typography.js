import Feather from '@expo/vector-icons/Feather';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';

/** The font files by family name, for `useFonts`. */
export const fontAssets = {
  PlusJakartaSans_500Medium,
  PlusJakartaSans_600SemiBold,
  PlusJakartaSans_700Bold,
  PlusJakartaSans_800ExtraBold,
  ...Feather.font,
};

export const fontFamilies = {
  medium: 'PlusJakartaSans_500Medium',
  semibold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
  extrabold: 'PlusJakartaSans_800ExtraBold',
};

const { medium, semibold, bold, extrabold } = fontFamilies;

export const typography = {
  display: { fontFamily: extrabold, fontSize: 44, lineHeight: 54, letterSpacing: -1.5 },
  figure: { fontFamily: extrabold, fontSize: 26, lineHeight: 32, letterSpacing: -0.6 },
  title: { fontFamily: extrabold, fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
  section: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  cardTitle: { fontFamily: bold, fontSize: 15, lineHeight: 20 },
  // No lineHeight: iOS shifts the text of a single-line input that has one.
  input: { fontFamily: medium, fontSize: 16 },
  body: { fontFamily: medium, fontSize: 14, lineHeight: 20 },
  control: { fontFamily: bold, fontSize: 13, lineHeight: 18 },
  smallCard: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
  metadata: { fontFamily: medium, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: bold, fontSize: 11, lineHeight: 15 },
  label: {
    fontFamily: extrabold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
};
