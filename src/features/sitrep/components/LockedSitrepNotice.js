import { useNavigation } from '@react-navigation/native';
import { AppButton } from '../../../components/AppButton';
import { EmptyState } from '../../../components/EmptyState';
import { FREE_SITREP_COUNT } from '../../../domain/sitreps/sitrepSchedule';
import { useNow } from '../../../store/storeHooks';
import { formatWeekRange } from '../../../text/formatDates';

export const LockedSitrepNotice = ({ week }) => {
  const navigation = useNavigation();
  const now = useNow();
  return (
    <EmptyState
      icon="lock-closed"
      title={formatWeekRange(week, now)}
      body={`Your last ${FREE_SITREP_COUNT} sitreps are free. This one is older, and opens with Pro.`}
    >
      <AppButton
        label="Unlock with Pro"
        onPress={() => navigation.navigate('Paywall', { reason: 'history' })}
      />
    </EmptyState>
  );
};
