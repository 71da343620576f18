import { useNavigation } from '@react-navigation/native';
import { AppButton } from '../../../components/AppButton';
import { AppText, Heading } from '../../../components/AppText';
import { BrandCard } from '../../../components/BrandCard';
import { BulletList } from '../../../components/BulletList';
import { EmptyState } from '../../../components/EmptyState';
import { IconTile } from '../../../components/IconTile';
import { SplitRow } from '../../../components/Layout';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/StackHeader';
import { Tag } from '../../../components/Tag';
import { useIsPro } from '../../../hooks/useIsPro';
import { useAiConsent } from '../hooks/useAiConsent';

/**
 * Renders `children` for a Pro user. A free user sees `feature` explained, with
 * an optional `preview`, and a build without an API says so.
 */
export const AiFeatureGate = ({ feature, preview, children }) => {
  const navigation = useNavigation();
  const { isAiAvailable } = useAiConsent();
  const isPro = useIsPro();
  const header = <StackHeader title={feature.name} />;

  if (!isAiAvailable) {
    return (
      <Screen header={header}>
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
  return (
    <Screen
      header={header}
      footer={
        <AppButton
          label="Unlock with Pro"
          onPress={() => navigation.navigate('Paywall', { reason: 'coaching' })}
        />
      }
    >
      <BrandCard>
        <SplitRow>
          <IconTile icon={feature.icon} tone="inverse" />
          <Tag label="Pro" tone="inverse" />
        </SplitRow>
        <Heading variant="subtitle" color="onBrand">
          {feature.headline}
        </Heading>
        <AppText color="onBrand">{feature.summary}</AppText>
      </BrandCard>
      <Heading>How it works</Heading>
      <BulletList items={feature.points} />
      {preview}
    </Screen>
  );
};
