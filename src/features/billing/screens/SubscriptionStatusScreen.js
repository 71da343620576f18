import { useNavigation } from '@react-navigation/native';
import { AppButton } from '../../../components/AppButton';
import { Heading } from '../../../components/AppText';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/StackHeader';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useIsPro } from '../../../hooks/useIsPro';
import { useSubscriptionStatus } from '../../../hooks/useSubscriptionStatus';
import { useBillingStore, useSnackbarStore } from '../../../store/storeHooks';
import { CANCEL_INSTRUCTIONS } from '../../../text/billingText';
import { ProBenefits } from '../components/ProBenefits';
import { SubscriptionCard } from '../components/SubscriptionCard';

const SubscriptionActions = ({ isFree }) => {
  const navigation = useNavigation();
  const restorePurchases = useBillingStore(state => state.restorePurchases);
  const showMessage = useSnackbarStore(state => state.showMessage);

  const restoration = useAsyncAction(async () => {
    await restorePurchases();
    showMessage({ title: 'Your subscription is restored' });
  });

  return (
    <>
      <ErrorNotice error={restoration.error} />
      {isFree && (
        <AppButton
          label="See Pro plans"
          onPress={() => navigation.navigate('Paywall', { reason: 'coaching' })}
        />
      )}
      <AppButton
        label="Restore purchases"
        variant="neutral"
        isBusy={restoration.isPending}
        onPress={restoration.runAction}
      />
    </>
  );
};

export const SubscriptionStatusScreen = () => {
  const isPro = useIsPro();
  const status = useSubscriptionStatus();
  return (
    <Screen
      header={<StackHeader title="Subscription" />}
      // The key discards an error that describes an earlier status.
      footer={<SubscriptionActions key={status} isFree={status === 'free'} />}
    >
      <SubscriptionCard />
      {isPro && (
        <Notice
          tone="neutral"
          title="To change or cancel"
          body={`${CANCEL_INSTRUCTIONS} Your log and running missions stay either way.`}
        />
      )}
      <Heading>{isPro ? 'What you have' : 'What Pro adds'}</Heading>
      <ProBenefits />
    </Screen>
  );
};
