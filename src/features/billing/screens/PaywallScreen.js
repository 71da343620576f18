import { useEffect, useState } from 'react';
import { ActivityIndicator, useWindowDimensions } from 'react-native';
import { AppText, Caption, Heading } from '../../../components/AppText';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/StackHeader';
import { TextLink } from '../../../components/TextLink';
import { useColors } from '../../../hooks/useColors';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useIsPro } from '../../../hooks/useIsPro';
import { useSubscriptionStatus } from '../../../hooks/useSubscriptionStatus';
import { describeErrorCode } from '../../../text/describeError';
import { PlanPicker } from '../components/PlanPicker';
import { ProBenefits } from '../components/ProBenefits';
import { PurchaseFooter } from '../components/PurchaseFooter';
import { SubscriptionCard } from '../components/SubscriptionCard';
import { useOffers } from '../hooks/useOffers';

/** On a shorter window the plans come first, so that both are visible. */
const TALL_WINDOW_HEIGHT = 740;

/** Keyed by the route's `reason` param. */
const INTRODUCTIONS = {
  coaching: { title: 'Get a coach for every next move' },
  history: { title: 'See every week since you started' },
  quota: {
    title: 'Run as many missions as you like',
    errorCode: 'quota_exceeded',
  },
  rejected_token: { title: 'This needs Pro', errorCode: 'not_entitled' },
};

/** Pro can also start without a tap here: a refresh can confirm a renewal or a deferred payment. */
const useCloseWhenProStarts = navigation => {
  const isPro = useIsPro();
  const [wasPro] = useState(isPro);
  useEffect(() => {
    if (isPro && !wasPro && navigation.isFocused()) {
      navigation.goBack();
    }
  }, [isPro, wasPro, navigation]);
};

export const PaywallScreen = ({ navigation, route }) => {
  useCloseWhenProStarts(navigation);
  const isUnverified = useSubscriptionStatus() === 'unverified';
  const colors = useColors();
  const { height, fontScale } = useWindowDimensions();
  const isTallWindow = height / fontScale >= TALL_WINDOW_HEIGHT;
  const { offers, loadError, loadOffers } = useOffers();
  const [selectedPlan, setSelectedPlan] = useState('annual');
  const { title, errorCode } = INTRODUCTIONS[route.params.reason];
  // A fixed footer of large text would leave no height for the plans.
  const hasLargeText = useHasLargeText();
  const footer = (
    <PurchaseFooter
      // A retry also discards the error of a restore that failed meanwhile.
      key={Boolean(loadError)}
      offer={offers?.find(({ plan }) => plan === selectedPlan)}
    />
  );

  return (
    <Screen
      hasGradient
      header={<StackHeader title="Dateward Pro" isModal />}
      footer={!hasLargeText && footer}
    >
      <Heading variant="title">{title}</Heading>
      {isUnverified && <SubscriptionCard />}
      {errorCode && <Notice {...describeErrorCode(errorCode)} />}
      {isTallWindow && <ProBenefits />}
      {offers && (
        <PlanPicker
          offers={offers}
          selectedPlan={selectedPlan}
          onSelect={setSelectedPlan}
        />
      )}
      {!offers && !loadError && (
        <ActivityIndicator
          accessible
          accessibilityLabel="Loading plans"
          size="large"
          color={colors.primary}
        />
      )}
      <ErrorNotice error={loadError}>
        {loadError?.code !== 'billing_unavailable' && (
          <TextLink label="Try again" onPress={loadOffers} />
        )}
      </ErrorNotice>
      {hasLargeText && footer}
      {!isTallWindow && <ProBenefits />}
      <Caption color="text" isCentered>
        <AppText variant="captionStrong">Your diagnosis stays free:</AppText>{' '}
        logging, the funnel and leak detection, for good.
      </Caption>
    </Screen>
  );
};
