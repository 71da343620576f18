import { AppButton } from '../../../components/AppButton';
import { AppText, Heading } from '../../../components/AppText';
import { BrandCard } from '../../../components/BrandCard';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/StackHeader';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useIsPro } from '../../../hooks/useIsPro';
import {
  useBillingStore,
  useNow,
  useSnackbarStore,
} from '../../../store/storeHooks';
import {
  CANCEL_INSTRUCTIONS,
  describeSubscription,
} from '../../../text/billingText';
import { ProBenefits } from '../components/ProBenefits';
import { useProduct } from '../hooks/useProduct';

export const SubscriptionStatusScreen = ({ navigation }) => {
  const { entitlement, restorePurchases } = useBillingStore();
  const showMessage = useSnackbarStore(state => state.showMessage);
  const isPro = useIsPro();
  const product = useProduct(entitlement.plan);
  const { title, body } = describeSubscription(entitlement, useNow(), product);

  const restoration = useAsyncAction(async () => {
    await restorePurchases();
    showMessage({ title: 'Your subscription is restored' });
  });

  return (
    <Screen
      header={<StackHeader title="Subscription" />}
      footer={
        <>
          <ErrorNotice error={restoration.error} />
          {!isPro && (
            <AppButton
              label="See Pro plans"
              onPress={() =>
                navigation.navigate('Paywall', { reason: 'coaching' })
              }
            />
          )}
          <AppButton
            label="Restore purchases"
            variant="neutral"
            isBusy={restoration.isPending}
            onPress={restoration.runAction}
          />
        </>
      }
    >
      <BrandCard>
        <Heading variant="title" color="onBrand">
          {title}
        </Heading>
        <AppText color="onBrand">{body}</AppText>
      </BrandCard>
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
