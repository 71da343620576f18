import { useEffect } from 'react';
import { useServices } from '../services/ServicesContext';

/** Logs `error` when it appears or changes. */
export const useErrorLogging = error => {
  const { logError } = useServices();
  useEffect(() => {
    if (error) {
      logError(error);
    }
  }, [error, logError]);
};
