import { Mutex } from 'async-mutex';
import { boolean, number, object, string } from 'yup';
import { createStore } from 'zustand/vanilla';
import { createJsonRecord } from '../../../services/createJsonRecord';

const settingsSchema = object({
  onboardedAt: number().nullable().default(null),
  // Consent covers one provider, so a change of provider asks again.
  aiConsentProviderName: string().nullable().default(null),
  backupStatus: string().oneOf(['unknown', 'on', 'off']).default('unknown'),
  // Android reports "never asked" as denied.
  hasRequestedNotifications: boolean().default(false),
  hasDismissedNotificationPrompt: boolean().default(false),
  scheduledTrialReminderAt: number().nullable().default(null),
  benchmarkSharing: object({
    installId: string().required(),
    optedInAt: number().required(),
    attemptedWeekKey: string().nullable().default(null),
  })
    .nullable()
    .default(null),
});

export const createSettingsStore = ({ keyValueStorage, getNow }) => {
  const record = createJsonRecord(keyValueStorage, {
    key: 'settings',
    schema: settingsSchema,
  });
  const mutex = new Mutex();

  return createStore((set, get) => ({
    settings: settingsSchema.getDefault(),

    loadSettings: () =>
      mutex.runExclusive(async () =>
        set({ settings: await record.readValue() }),
      ),

    updateSettings: changes =>
      mutex.runExclusive(async () => {
        const settings = { ...get().settings, ...changes };
        await record.writeValue(settings);
        set({ settings });
      }),

    async completeOnboarding() {
      if (get().settings.onboardedAt === null) {
        await get().updateSettings({ onboardedAt: getNow() });
      }
    },

    eraseSettings: () =>
      mutex.runExclusive(async () => {
        await record.removeValue();
        set({ settings: settingsSchema.getDefault() });
      }),
  }));
};
