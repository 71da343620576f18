import { Caption, Heading } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/StackHeader';
import { useServices } from '../../../services/ServicesContext';
import { SubscriptionCard } from '../../billing/components/SubscriptionCard';
import { AiConsentRow } from '../components/AiConsentRow';
import { BackupRow } from '../components/BackupRow';
import { BenchmarkSharingRows } from '../components/BenchmarkSharingRows';
import { EraseDataRow } from '../components/EraseDataRow';
import { LogReminderRow } from '../components/LogReminderRow';
import { NotificationsRow } from '../components/NotificationsRow';

export const AppSettingsScreen = ({ navigation }) => {
  const { appVersion } = useServices();
  return (
    <Screen header={<StackHeader title="Settings" />}>
      <SubscriptionCard onPress={() => navigation.navigate('Subscription')} />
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
