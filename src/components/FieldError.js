import { useAnnouncement } from '../hooks/useAnnouncement';
import { Caption } from './AppText';

/** Renders nothing without a `message`. */
export const FieldError = ({ message }) => {
  useAnnouncement(message);
  return message ? (
    <Caption role="alert" color="primaryText">
      {message}
    </Caption>
  ) : null;
};
