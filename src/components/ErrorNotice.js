import { useErrorLogging } from '../hooks/useErrorLogging';
import { describeError } from '../text/describeError';
import { Notice } from './Notice';

/** Renders nothing without an `error`. `body` replaces the error's usual explanation. */
export const ErrorNotice = ({ error, body, children }) => {
  useErrorLogging(error);
  if (!error) {
    return null;
  }
  const description = describeError(error);
  return (
    <Notice
      role="alert"
      tone="warning"
      icon={
        error.code === 'offline'
          ? 'cloud-offline-outline'
          : 'alert-circle-outline'
      }
      title={description.title}
      body={body ?? description.body}
    >
      {children}
    </Notice>
  );
};
