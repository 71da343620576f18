import { StyleSheet } from 'react-native';
import { RADIUS, SIZE, SPACE } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useColors } from '../hooks/useColors';
import { useSnackbarStore } from '../store/storeHooks';
import { AppText, Caption } from './AppText';
import { Column, Row } from './Layout';
import { Tappable } from './Tappable';

/** The bottom padding that lets a list's last row scroll clear of the snackbar. */
export const SNACKBAR_CLEARANCE = 80;

const buildAnnouncement = ({ title, body, onUndo }) =>
  [title, body, onUndo && 'Undo is available'].filter(Boolean).join('. ');

export const Snackbar = () => {
  const colors = useColors();
  const { message, showMessage, showError } = useSnackbarStore();
  useAnnouncement(message && buildAnnouncement(message));

  if (!message) {
    return null;
  }

  const undoAction = () => {
    // Stays up, so the second half of a double tap cannot reach the row beneath.
    showMessage({ title: 'Undone' });
    message.onUndo().catch(showError);
  };

  return (
    <Row
      role="status"
      style={[styles.snackbar, { backgroundColor: colors.snackbar }]}
    >
      <Column isFlexible>
        <AppText variant="label" color="onBrand">
          {message.title}
        </AppText>
        {message.body && <Caption color="onBrand">{message.body}</Caption>}
      </Column>
      {message.onUndo && (
        <Tappable aria-label={`Undo ${message.title}`} onPress={undoAction}>
          <AppText variant="strong" color="snackbarAction" isCentered>
            Undo
          </AppText>
        </Tappable>
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  snackbar: {
    position: 'absolute',
    right: SPACE.lg,
    bottom: SPACE.md,
    left: SPACE.lg,
    minHeight: SIZE.button,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
});
