import { useAsyncAction } from '../hooks/useAsyncAction';
import { AppButton } from './AppButton';
import { AppText } from './AppText';
import { ErrorNotice } from './ErrorNotice';
import { Column } from './Layout';
import { Sheet } from './Sheet';

const ConfirmActions = ({ sheet, confirmLabel, cancelLabel, onConfirm }) => {
  const confirmation = useAsyncAction(async () => {
    await onConfirm();
    sheet.close();
  });
  return (
    <Column gap="sm">
      <ErrorNotice error={confirmation.error} />
      <AppButton
        label={confirmLabel}
        variant="destructive"
        isBusy={confirmation.isPending}
        onPress={confirmation.runAction}
      />
      <AppButton label={cancelLabel} variant="neutral" onPress={sheet.close} />
    </Column>
  );
};

/** Asks before a destructive action. It stays open, with the error, when `onConfirm` rejects. */
export const ConfirmSheet = ({ title, body, ...actionProps }) => (
  <Sheet
    sheet={actionProps.sheet}
    title={title}
    footer={<ConfirmActions {...actionProps} />}
  >
    <AppText>{body}</AppText>
  </Sheet>
);
