import { useScaledWidth } from './useScaledWidth';

const MIN_REGULAR_WIDTH = 350;

/** True on a narrow window or with large text, where a row's caption needs the avatar's width. */
export const useIsCompactWindow = () => useScaledWidth() < MIN_REGULAR_WIDTH;
