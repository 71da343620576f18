import { Platform } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ChoiceGroup } from '../../../components/ChoiceGroup';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSheet } from '../../../hooks/useSheet';
import { useSettingsStore } from '../../../store/storeHooks';

const STATUS_CAPTIONS = {
  unknown: 'In your phone’s backup, if that’s on',
  on: 'In your phone’s backup',
  off: 'Local only',
};

const STATUS_OPTIONS = [
  { value: 'on', label: 'On' },
  { value: 'off', label: 'Off' },
  { value: 'unknown', label: 'Not sure' },
];

const SYSTEM_SETTINGS_PATH =
  Platform.OS === 'ios'
    ? 'Open Settings, tap your name, then iCloud, then iCloud Backup.'
    : 'Open your phone’s Settings and search for Backup.';

/** No phone API reports whether cloud backup is on, so the user records it. */
export const BackupRow = () => {
  const { settings, updateSettings } = useSettingsStore();
  const sheet = useSheet();
  const saving = useAsyncAction(backupStatus =>
    updateSettings({ backupStatus }),
  );
  return (
    <>
      <ListRow
        icon={
          settings.backupStatus === 'off'
            ? 'cloud-offline-outline'
            : 'cloud-outline'
        }
        title="Backup"
        caption={STATUS_CAPTIONS[settings.backupStatus]}
        onPress={sheet.open}
      />
      <Sheet sheet={sheet} title="Your backup">
        <AppText>
          Your log is in your phone’s own cloud backup when that is on. We have
          no copy, so with backup off, losing the phone loses the log.
        </AppText>
        <Notice
          title="Phones don’t tell apps if it’s on"
          body={SYSTEM_SETTINGS_PATH}
        />
        <AppText variant="strong">What does it say?</AppText>
        <ChoiceGroup
          label="Cloud backup"
          options={STATUS_OPTIONS}
          value={settings.backupStatus}
          onChange={saving.runAction}
        />
        <ErrorNotice error={saving.error} />
      </Sheet>
    </>
  );
};
