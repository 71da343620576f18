import { AppText, Caption, Heading } from '../../../components/AppText';
import { BrandCard } from '../../../components/BrandCard';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/StackHeader';
import { Tappable } from '../../../components/Tappable';
import { useServices } from '../../../services/ServicesContext';
import { useBillingStore, useNow } from '../../../store/storeHooks';
import { describeSubscription } from '../../../text/billingText';
import { AiConsentRow } from '../components/AiConsentRow';
import { BackupRow } from '../components/BackupRow';
import { BenchmarkSharingRows } from '../components/BenchmarkSharingRows';
import { EraseDataRow } from '../components/EraseDataRow';
import { LogReminderRow } from '../components/LogReminderRow';
import { NotificationsRow } from '../components/NotificationsRow';

const SubscriptionLink = ({ onPress }) => {
  const entitlement = useBillingStore(state => state.entitlement);
  const { title, body } = describeSubscription(entitlement, useNow());
  return (
    <Tappable aria-label={`Subscription: ${title}. ${body}`} onPress={onPress}>
      <BrandCard>
        <Row>
          <Icon name="sparkles" size={26} color="onBrand" />
          <Column isFlexible>
            <AppText variant="heading" color="onBrand">
              {title}
            </AppText>
            <Caption color="onBrand">{body}</Caption>
          </Column>
          <Icon name="chevron-forward" size={18} color="onBrand" />
        </Row>
      </BrandCard>
    </Tappable>
  );
};

export const AppSettingsScreen = ({ navigation }) => {
  const { appVersion } = useServices();
  return (
    <Screen header={<StackHeader title="Settings" />}>
      <SubscriptionLink onPress={() => navigation.navigate('Subscription')} />
      <Heading variant="overline" color="mutedText">
        Your data
      </Heading>
      <Card>
        <BackupRow />
        <AiConsentRow />
        <BenchmarkSharingRows />
      </Card>
      <Heading variant="overline" color="mutedText">
        App
      </Heading>
      <Card>
        <NotificationsRow />
        <LogReminderRow />
        <ListRow
          icon="library-outline"
          title="Benchmark sources"
          caption="Researched estimates, and where from"
          onPress={() => navigation.navigate('BenchmarkSources')}
        />
        <ListRow
          icon="shield-checkmark-outline"
          title="Privacy"
          onPress={() => navigation.navigate('Legal', { page: 'privacy' })}
        />
        <ListRow
          icon="document-text-outline"
          title="Terms"
          onPress={() => navigation.navigate('Legal', { page: 'terms' })}
        />
      </Card>
      <Card>
        <EraseDataRow />
      </Card>
      <Caption isCentered>Dateward {appVersion}</Caption>
    </Screen>
  );
};
