import { useState } from 'react';
import { ActivityIndicator, useWindowDimensions } from 'react-native';
import { AppText, Caption, Heading } from '../../../components/AppText';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/StackHeader';
import { TextLink } from '../../../components/TextLink';
import { useColors } from '../../../hooks/useColors';
import { describeErrorCode } from '../../../text/describeError';
import { PlanPicker } from '../components/PlanPicker';
import { ProBenefits } from '../components/ProBenefits';
import { PurchaseFooter } from '../components/PurchaseFooter';
import { useOffers } from '../hooks/useOffers';

/** On a shorter window the plans come first, so that both are in sight. */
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

export const PaywallScreen = ({ route }) => {
  const colors = useColors();
  const hasRoomForBenefits = useWindowDimensions().height >= TALL_WINDOW_HEIGHT;
  const { offers, loadError, loadOffers } = useOffers();
  const [selectedPlan, setSelectedPlan] = useState('annual');
  const { title, errorCode } = INTRODUCTIONS[route.params.reason];

  return (
    <Screen
      hasGradient
      header={<StackHeader title="Dateward Pro" isModal />}
      footer={
        <PurchaseFooter
          offer={offers?.find(({ plan }) => plan === selectedPlan)}
        />
      }
    >
      <Heading variant="title">{title}</Heading>
      {errorCode && <Notice {...describeErrorCode(errorCode)} />}
      {hasRoomForBenefits && <ProBenefits />}
      {offers && (
        <PlanPicker
          offers={offers}
          selectedPlan={selectedPlan}
          onSelect={setSelectedPlan}
        />
      )}
      {!offers && !loadError && (
        <ActivityIndicator
          aria-label="Loading plans"
          size="large"
          color={colors.primary}
        />
      )}
      <ErrorNotice error={loadError}>
        {loadError?.code !== 'billing_unavailable' && (
          <TextLink label="Try again" onPress={loadOffers} />
        )}
      </ErrorNotice>
      {!hasRoomForBenefits && <ProBenefits />}
      <Caption color="text" isCentered>
        <AppText variant="captionStrong">Your diagnosis stays free:</AppText>{' '}
        logging, the funnel and leak detection, for good.
      </Caption>
    </Screen>
  );
};
