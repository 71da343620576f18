/** The Android channel of every notification. System settings show `name`. */
export const notificationChannel = {
  id: 'reminders',
  name: 'Sitreps and reminders',
  sound: 'default',
};
