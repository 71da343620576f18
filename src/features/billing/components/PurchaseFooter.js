import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppButton } from '../../../components/AppButton';
import { AppText } from '../../../components/AppText';
import { DoubleTapGuard } from '../../../components/DoubleTapGuard';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { WrappingRow } from '../../../components/Layout';
import { TextLink } from '../../../components/TextLink';
import { TRIAL_REMINDER_DAYS } from '../../../domain/billing/entitlement';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import {
  useBillingStore,
  useNotificationStore,
  useNow,
  useSnackbarStore,
} from '../../../store/storeHooks';
import {
  CANCEL_INSTRUCTIONS,
  describeSubscription,
  formatPrice,
} from '../../../text/billingText';

const describeTerms = offer => {
  const renewal = `${formatPrice(offer)}, renewing automatically.`;
  return offer.trialDays > 0
    ? `Then ${renewal} We remind you ${TRIAL_REMINDER_DAYS} days before the trial ends. ${CANCEL_INSTRUCTIONS}`
    : `${renewal} ${CANCEL_INSTRUCTIONS}`;
};

/** Buys `offer` or restores, then returns to the screen that opened the Paywall. */
export const PurchaseFooter = ({ offer }) => {
  const navigation = useNavigation();
  const now = useNow();
  const { purchasePlan, restorePurchases } = useBillingStore();
  const { hasPermission, requestPermission } = useNotificationStore();
  const { showMessage, showError } = useSnackbarStore();

  const purchaseOffer = async () => {
    const entitlement = await purchasePlan(offer.plan);
    if (offer.trialDays > 0 && !hasPermission) {
      requestPermission().catch(showError);
    }
    return entitlement;
  };

  const upgrade = useAsyncAction(async acquireEntitlement => {
    showMessage(describeSubscription(await acquireEntitlement(), now));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  return (
    <>
      {upgrade.error?.code !== 'purchase_cancelled' && (
        <ErrorNotice error={upgrade.error} />
      )}
      {offer && (
        <>
          <DoubleTapGuard>
            <AppButton
              label={
                offer.trialDays > 0
                  ? `Start ${offer.trialDays}-day free trial`
                  : 'Subscribe'
              }
              isBusy={upgrade.isPending}
              onPress={() => upgrade.runAction(purchaseOffer)}
            />
          </DoubleTapGuard>
          <AppText
            variant="small"
            color="mutedText"
            isCentered
            maxFontSizeMultiplier={1.3}
          >
            {describeTerms(offer)}
          </AppText>
        </>
      )}
      <WrappingRow gap="xl" style={styles.links}>
        <TextLink
          label="Restore purchases"
          onPress={() => upgrade.runAction(restorePurchases)}
        />
        <TextLink
          label="Terms"
          onPress={() => navigation.navigate('Legal', { page: 'terms' })}
        />
        <TextLink
          label="Privacy"
          onPress={() => navigation.navigate('Legal', { page: 'privacy' })}
        />
      </WrappingRow>
    </>
  );
};

const styles = StyleSheet.create({
  links: { justifyContent: 'center', rowGap: 0, marginVertical: -8 },
});
