import { array, boolean, number, object, string } from 'yup';
import { sharingSchema } from '../../../domain/benchmark-sharing/benchmarkUpload';

/** Every field needs a default. */
export const settingsSchema = object({
  onboardedAt: number().nullable().default(null),
  // Consent covers one provider, so a change of provider asks again.
  aiConsentProviderName: string().nullable().default(null),
  backupStatus: string().oneOf(['unknown', 'on', 'off']).default('unknown'),
  // Android reports "never asked" as denied.
  hasRequestedNotifications: boolean().default(false),
  hasDismissedNotificationPrompt: boolean().default(false),
  scheduledTrialReminderAt: number().nullable().default(null),
  // Null until the user answers the offer or uses the switch.
  isLogReminderOn: boolean().nullable().default(null),
  hasCompletedBatchUpdate: boolean().default(false),
  lastActivityAt: number().nullable().default(null),
  reviewKeys: array(string().required()).default([]),
  benchmarkSharing: sharingSchema.nullable().default(null),
});
