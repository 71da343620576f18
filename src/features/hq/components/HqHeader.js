import { useNavigation } from '@react-navigation/native';
import { AppIconButton } from '../../../components/AppIconButton';
import { CoachButton } from '../../../components/CoachButton';
import { Column } from '../../../components/Layout';
import { TabHeader } from '../../../components/TabHeader';
import { useSheet } from '../../../hooks/useSheet';
import { useSnackbarStore } from '../../../store/storeHooks';
import { AddMatchSheet } from '../../match-log/components/AddMatchSheet';
import { PinnedNotice } from './PinnedNotice';

export const HqHeader = ({ notice }) => {
  const navigation = useNavigation();
  const showMessage = useSnackbarStore(state => state.showMessage);
  const addSheet = useSheet();
  return (
    <Column gap="sm">
      <TabHeader title="Mission HQ">
        <AppIconButton
          icon="settings-outline"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
        <CoachButton />
        <AppIconButton
          icon="add"
          label="Add a match"
          variant="primary"
          onPress={addSheet.open}
        />
      </TabHeader>
      {notice && <PinnedNotice {...notice} />}
      <AddMatchSheet
        sheet={addSheet}
        onAdded={match => showMessage({ title: `${match.nickname} added` })}
      />
    </Column>
  );
};
