import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSnackbarStore } from '../store/storeHooks';

/**
 * Dismisses the snackbar when its screen is covered or its tab is left. A message
 * without actions outlives a screen that closes, since it reports that screen's result.
 */
export const useSnackbarScope = isFocused => {
  const navigation = useNavigation();
  const dismissMessage = useSnackbarStore(state => state.dismissMessage);
  const dismissActions = useSnackbarStore(state => state.dismissActions);

  useEffect(() => {
    if (isFocused) {
      return navigation.addListener('beforeRemove', dismissActions);
    }
    dismissMessage();
  }, [navigation, isFocused, dismissMessage, dismissActions]);
};
