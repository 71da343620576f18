import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 350;

/** True on a narrow window or with large text, where a row's caption needs the avatar's width. */
export const useIsCompactWindow = () => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
};
