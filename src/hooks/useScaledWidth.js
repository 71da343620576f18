import { useWindowDimensions } from 'react-native';

/** Returns the window's width in units of the phone's text size. */
export const useScaledWidth = () => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
};
