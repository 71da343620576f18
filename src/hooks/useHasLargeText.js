import { useScaledWidth } from './useScaledWidth';

/** At normal text size, a long word needs this window width beside an icon and a control. */
const MIN_SCALED_WIDTH = 240;

/** True when the phone's text size is too large for the usual layout at this width. */
export const useHasLargeText = () => useScaledWidth() < MIN_SCALED_WIDTH;
