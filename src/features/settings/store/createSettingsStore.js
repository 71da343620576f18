import { createStore } from 'zustand/vanilla';
import { createJsonRecord } from '../../../services/createJsonRecord';
import { settingsSchema } from './settingsSchema';

export const createSettingsStore = ({
  keyValueStorage,
  writeLock,
  getNow,
  logError,
}) => {
  const record = createJsonRecord(keyValueStorage, {
    key: 'settings',
    schema: settingsSchema,
    logError,
  });

  return createStore((set, get) => {
    const saveChanges = async changes => {
      const settings = { ...get().settings, ...changes };
      await record.writeValue(settings);
      set({ settings });
    };

    /** Replaces one setting with `transformValue(currentValue)`, atomically. */
    const transformSetting = (name, transformValue) =>
      writeLock.runExclusive(async () => {
        const value = transformValue(get().settings[name]);
        if (value !== get().settings[name]) {
          await saveChanges({ [name]: value });
        }
      });

    return {
      settings: settingsSchema.getDefault(),
      transformSetting,

      loadSettings: async () => set({ settings: await record.readValue() }),

      updateSettings: changes =>
        writeLock.runExclusive(() => saveChanges(changes)),

      completeOnboarding: () =>
        transformSetting('onboardedAt', onboardedAt => onboardedAt ?? getNow()),

      /** The caller holds `writeLock`. */
      async eraseSettings() {
        await record.removeValue();
        set({ settings: settingsSchema.getDefault() });
      },
    };
  });
};
