import { useEffect, useState } from 'react';
import { FailureScreen } from '../components/FailureScreen';
import { LaunchScreen } from '../components/LaunchScreen';
import { AppError } from '../domain/common/AppError';
import { useServices } from '../services/ServicesContext';
import { openStores } from './openStores';
import { startScheduledTasks } from './startScheduledTasks';
import { StoresContext } from '../store/storeHooks';

// Android mounts the app again when it recreates the activity, for example on a
// change of text size. The drafts and the database connection outlive that.
const storesByServices = new WeakMap();

const getStores = async services => {
  if (!storesByServices.has(services)) {
    storesByServices.set(services, await openStores(services));
  }
  return storesByServices.get(services);
};

const convertStartupError = cause =>
  cause.code === 'database_too_new'
    ? cause
    : new AppError('read_failed', 'loading the stored data failed', { cause });

/** Renders `children` once the stored data is loaded. */
export const StoresProvider = ({ children }) => {
  const services = useServices();
  const [stores, setStores] = useState(null);
  const [error, setError] = useState(null);

  useEffect(() => {
    if (!error && !stores) {
      getStores(services).then(setStores, cause =>
        setError(convertStartupError(cause)),
      );
    }
  }, [services, error, stores]);

  useEffect(
    () => (stores ? startScheduledTasks(stores, services) : undefined),
    [stores, services],
  );

  if (error) {
    return <FailureScreen error={error} onRetry={() => setError(null)} />;
  }
  if (!stores) {
    return <LaunchScreen />;
  }
  return <StoresContext value={stores}>{children}</StoresContext>;
};
