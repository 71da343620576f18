import { useNavigation } from '@react-navigation/native';
import { AppButton } from '../../../components/AppButton';
import { AppText, Heading } from '../../../components/AppText';
import { BulletList } from '../../../components/BulletList';
import { EmptyState } from '../../../components/EmptyState';
import { Column } from '../../../components/Layout';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/StackHeader';
import { Tag } from '../../../components/Tag';
import { useIsPro } from '../../../hooks/useIsPro';
import { useSubscriptionStatus } from '../../../hooks/useSubscriptionStatus';
import { useAiConsent } from '../hooks/useAiConsent';
import { ProExpiredScreen } from './ProExpiredScreen';

/**
 * Renders `children` for a Pro user. A free user sees `feature` explained, with
 * `preview` as its example, and a build without an API says so. `hasDraft` is
 * true while the feature holds input, which only a Pro user can have entered.
 */
export const AiFeatureGate = ({ feature, preview, hasDraft, children }) => {
  const navigation = useNavigation();
  const { isAiAvailable } = useAiConsent();
  const isPro = useIsPro();
  const isUnverified = useSubscriptionStatus() === 'unverified';
  const openPaywall = () =>
    navigation.navigate('Paywall', { reason: 'coaching' });

  if (!isAiAvailable) {
    return (
      <Screen header={<StackHeader title={feature.name} />}>
        <EmptyState
          icon={feature.icon}
          title={`${feature.name} is unavailable`}
          body="This version of Dateward has no AI service. Your log, funnel and missions work as usual."
        />
      </Screen>
    );
  }
  if (isPro) {
    return children;
  }
  if (hasDraft || isUnverified) {
    return (
      <ProExpiredScreen
        feature={feature}
        hasDraft={hasDraft}
        isUnverified={isUnverified}
        onRenew={openPaywall}
      />
    );
  }
  return (
    <Screen
      header={
        <StackHeader title={feature.name}>
          <Tag label="Pro" tone="solid" />
        </StackHeader>
      }
      footer={<AppButton label="Unlock with Pro" onPress={openPaywall} />}
    >
      <Column gap="xs">
        <Heading variant="subtitle">{feature.headline}</Heading>
        <AppText color="mutedText">{feature.summary}</AppText>
      </Column>
      {preview}
      <Heading>How it works</Heading>
      <BulletList items={feature.points} />
    </Screen>
  );
};
