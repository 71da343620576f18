import { useNavigation } from '@react-navigation/native';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { ListRow } from '../../../components/ListRow';
import { useSheet } from '../../../hooks/useSheet';
import { useActions } from '../../../store/storeHooks';

export const EraseDataRow = () => {
  const navigation = useNavigation();
  const { eraseAllData } = useActions();
  const sheet = useSheet();

  const eraseDataAndOpenWelcome = async () => {
    await eraseAllData();
    navigation.reset({ routes: [{ name: 'QuickEstimate' }] });
  };

  return (
    <>
      <ListRow
        icon="trash-outline"
        iconTone="primary"
        title="Delete all data"
        titleColor="primaryText"
        caption="Erases your log from this phone"
        onPress={sheet.open}
      />
      <ConfirmSheet
        sheet={sheet}
        title="Delete all data?"
        body="This erases every match, mission, sitrep and setting from this phone, and can’t be undone. It doesn’t cancel a subscription, or erase your phone’s earlier backups."
        confirmLabel="Delete everything"
        cancelLabel="Keep my data"
        onConfirm={eraseDataAndOpenWelcome}
      />
    </>
  );
};
