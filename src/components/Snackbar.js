import { StyleSheet } from 'react-native';
import { RADIUS, SIZE, SPACE } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useColors } from '../hooks/useColors';
import { useSnackbarTimeout } from '../hooks/useSnackbarTimeout';
import { useSnackbarStore } from '../store/storeHooks';
import { AppText, Caption } from './AppText';
import { DoubleTapGuard } from './DoubleTapGuard';
import { Column, WrappingRow } from './Layout';
import { Tappable } from './Tappable';

/** The bottom padding that lets a list's last row scroll clear of the snackbar. */
export const SNACKBAR_CLEARANCE = 96;

const buildAnnouncement = ({ title, body, onUndo, followUp }) =>
  [
    title,
    body,
    followUp && `${followUp.label} is available`,
    onUndo && 'Undo is available',
  ]
    .filter(Boolean)
    .join('. ');

const SnackbarAction = ({ label, ...tappableProps }) => (
  <Tappable hasCooldown {...tappableProps}>
    <AppText variant="strong" color="snackbarAction" isCentered>
      {label}
    </AppText>
  </Tappable>
);

const SnackbarMessage = ({ message }) => {
  const colors = useColors();
  const { showMessage, showError } = useSnackbarStore();
  useAnnouncement(buildAnnouncement(message));
  useSnackbarTimeout(message);

  // Stays up, so the second half of a double tap cannot reach the row beneath.
  const undoAction = () =>
    message.onUndo().then(() => showMessage({ title: 'Undone' }), showError);

  return (
    <DoubleTapGuard
      role="status"
      style={[styles.snackbar, { backgroundColor: colors.snackbar }]}
    >
      <WrappingRow gap="lg" style={styles.content}>
        <Column style={styles.text}>
          <AppText variant="label" color="onBrand">
            {message.title}
          </AppText>
          {message.body && <Caption color="onBrand">{message.body}</Caption>}
        </Column>
        {message.onUndo && (
          <WrappingRow gap="lg">
            {message.followUp && <SnackbarAction {...message.followUp} />}
            <SnackbarAction
              label="Undo"
              aria-label={`Undo ${message.title}`}
              onPress={undoAction}
            />
          </WrappingRow>
        )}
      </WrappingRow>
    </DoubleTapGuard>
  );
};

export const Snackbar = () => {
  const message = useSnackbarStore(state => state.message);
  return message && <SnackbarMessage message={message} />;
};

const styles = StyleSheet.create({
  snackbar: {
    position: 'absolute',
    right: SPACE.lg,
    bottom: SPACE.md,
    left: SPACE.lg,
    minHeight: SIZE.button,
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.control,
  },
  content: { justifyContent: 'flex-end', rowGap: 0 },
  text: { flexGrow: 1, flexBasis: 150, paddingVertical: SPACE.sm },
});
