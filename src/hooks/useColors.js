import { useColorScheme } from 'react-native';
import { PALETTES } from '../constants/theme';

/** Returns the palette for the phone's light or dark setting. */
export const useColors = () =>
  useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
