import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import { useSheet } from '../../../hooks/useSheet';

/**
 * Submits a form through an AI request `slice`, and opens the consent sheet or
 * the Paywall when the slice asks for one. `validateRequest` returns whether to
 * go ahead. A slice that builds its own request takes no `request`.
 */
export const useAiSubmission = ({ slice, request, validateRequest }) => {
  const navigation = useNavigation();
  const consentSheet = useSheet();

  const sendRequest = async () => {
    const failure = await slice.submitRequest(request);
    if (failure?.code === 'consent_required') {
      consentSheet.open();
    } else if (failure?.code === 'not_entitled' && navigation.isFocused()) {
      slice.resetRequest();
      navigation.navigate('Paywall', { reason: 'rejected_token' });
    }
  };

  const submitForm = () => {
    if (validateRequest()) {
      Keyboard.dismiss();
      sendRequest();
    }
  };

  return { consentSheet, sendRequest, submitForm };
};
