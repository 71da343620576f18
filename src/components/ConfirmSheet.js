import { useRef } from 'react';
import { useSnackbarStore } from '../store/storeHooks';
import { AppButton } from './AppButton';
import { AppText } from './AppText';
import { DoubleTapGuard } from './DoubleTapGuard';
import { Sheet } from './Sheet';

/**
 * Asks before a destructive action. `onConfirm` runs once the sheet has closed,
 * because iOS can freeze when the stack changes under a presented modal.
 */
export const ConfirmSheet = ({
  sheet,
  title,
  body,
  confirmLabel,
  cancelLabel,
  onConfirm,
}) => {
  const showError = useSnackbarStore(state => state.showError);
  const isConfirmedRef = useRef(false);

  const confirmAndClose = () => {
    isConfirmedRef.current = true;
    sheet.close();
  };

  const runConfirmedAction = () => {
    if (isConfirmedRef.current) {
      isConfirmedRef.current = false;
      onConfirm().catch(showError);
    }
  };

  return (
    <Sheet
      sheet={sheet}
      title={title}
      onClose={runConfirmedAction}
      footer={
        <DoubleTapGuard gap="sm">
          <AppButton
            label={confirmLabel}
            variant="destructive"
            onPress={confirmAndClose}
          />
          <AppButton
            label={cancelLabel}
            variant="neutral"
            onPress={sheet.close}
          />
        </DoubleTapGuard>
      }
    >
      <AppText>{body}</AppText>
    </Sheet>
  );
};
