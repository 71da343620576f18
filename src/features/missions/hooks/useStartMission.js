import { useNavigation } from '@react-navigation/native';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useMissionStore, useSnackbarStore } from '../../../store/storeHooks';

/** Returns a function that starts a template and opens Mission HQ, or the Paywall when the quota is spent. */
export const useStartMission = () => {
  const navigation = useNavigation();
  const startMission = useMissionStore(state => state.startMission);
  const showError = useSnackbarStore(state => state.showError);

  const reportError = error =>
    error.code === 'quota_exceeded'
      ? navigation.navigate('Paywall', { reason: 'quota' })
      : showError(error);

  return useAsyncAction(async template => {
    await startMission(template);
    navigation.popTo('Home', { screen: 'HQ' });
  }, reportError).runAction;
};
