import { Linking } from 'react-native';
import { AppError } from '../../../domain/common/AppError';
import { useSnackbarStore } from '../../../store/storeHooks';

const HELPLINE_HOST = 'findahelpline.com';

/** Returns a function that opens the helpline directory in the phone's browser. */
export const useHelplineDirectory = () => {
  const showError = useSnackbarStore(state => state.showError);
  return () =>
    Linking.openURL(`https://${HELPLINE_HOST}`).catch(cause =>
      showError(
        new AppError('link_failed', 'Linking.openURL failed', {
          cause,
          host: HELPLINE_HOST,
        }),
      ),
    );
};
