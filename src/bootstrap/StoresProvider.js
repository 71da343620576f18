import { useEffect, useState } from 'react';
import { FailureScreen } from '../components/FailureScreen';
import { LaunchScreen } from '../components/LaunchScreen';
import { AppError } from '../domain/common/AppError';
import { useServices } from '../services/ServicesContext';
import { StoresContext } from '../store/storeHooks';
import { loadApp } from './loadApp';
import { startScheduledTasks } from './startScheduledTasks';

// Android mounts the app again when it recreates the activity, for example on a
// change of text size. The drafts and the database connection outlive that.
const appPromisesByServices = new WeakMap();

/** Shares a pending or completed load between mounts, and discards a failed one. */
const loadAppOnce = async services => {
  if (!appPromisesByServices.has(services)) {
    appPromisesByServices.set(services, loadApp(services));
  }
  try {
    return await appPromisesByServices.get(services);
  } catch (error) {
    appPromisesByServices.delete(services);
    throw error;
  }
};

const convertStartupError = cause =>
  cause.code === 'database_too_new'
    ? cause
    : new AppError('read_failed', 'loading the stored data failed', { cause });

/** Renders `children` once the stored data is loaded. */
export const StoresProvider = ({ children }) => {
  const services = useServices();
  const [app, setApp] = useState(null);
  const [error, setError] = useState(null);

  useEffect(() => {
    if (!error && !app) {
      loadAppOnce(services).then(setApp, cause =>
        setError(convertStartupError(cause)),
      );
    }
  }, [services, error, app]);

  useEffect(
    () => (app ? startScheduledTasks(app, services) : undefined),
    [app, services],
  );

  if (error) {
    return <FailureScreen error={error} onRetry={() => setError(null)} />;
  }
  if (!app) {
    return <LaunchScreen />;
  }
  return <StoresContext value={app}>{children}</StoresContext>;
};
