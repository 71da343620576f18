import { useWindowDimensions } from 'react-native';

/** At normal text size, a long word needs this window width beside an icon and a control. */
const MIN_SCALED_WIDTH = 240;

/** True when the phone's text size is too large for the usual layout at this width. */
export const useHasLargeText = () => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
};
