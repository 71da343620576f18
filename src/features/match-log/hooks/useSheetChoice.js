import { usePressCooldown } from '../../../hooks/usePressCooldown';

/** Returns a function that closes `sheet` and passes its argument to `onChoose`. It ignores a second choice while the sheet closes. */
export const useSheetChoice = (sheet, onChoose) =>
  usePressCooldown(choice => {
    sheet.close();
    onChoose(choice);
  }).handlePress;
