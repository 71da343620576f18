import { useLogReminderOffer } from '../hooks/useLogReminderOffer';
import { OfferNotice } from './OfferNotice';

/** Renders nothing before the first batch update, or once answered. */
export const LogReminderPrompt = () => {
  const offer = useLogReminderOffer();
  return offer && <OfferNotice offer={offer} />;
};
