import { format } from 'date-fns/format';
import { useStore } from 'zustand';
import { Checkbox } from './Checkbox';

const LISTED_NOTIFICATION_COUNT = 2;

export const PhoneControls = ({ services, fakeState }) => {
  const { isOffline, notificationPermission, scheduledNotifications } =
    useStore(fakeState);
  const nextNotifications = [...scheduledNotifications]
    .sort((a, b) => a.at - b.at)
    .slice(0, LISTED_NOTIFICATION_COUNT);

  const setPermissionDenied = isDenied => {
    fakeState.setState({
      notificationPermission: isDenied ? 'denied' : 'granted',
    });
    services.appLifecycle.emitForeground();
  };

  return (
    <fieldset>
      <legend>Phone</legend>
      <Checkbox
        label="Offline"
        isChecked={isOffline}
        onChange={value => fakeState.setState({ isOffline: value })}
      />
      <Checkbox
        label="Deny notifications"
        isChecked={notificationPermission === 'denied'}
        onChange={setPermissionDenied}
      />
      <button onClick={services.appLifecycle.emitForeground}>
        Return to foreground
      </button>
      {nextNotifications.map(notification => (
        <button
          key={notification.id}
          onClick={() => services.notifications.pressNotification(notification)}
        >
          Tap “{notification.title}” ({format(notification.at, 'MMM d, HH:mm')})
        </button>
      ))}
    </fieldset>
  );
};
