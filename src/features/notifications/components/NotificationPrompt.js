import { usePermissionOffer } from '../hooks/usePermissionOffer';
import { OfferNotice } from './OfferNotice';

/** Renders nothing once answered. */
export const NotificationPrompt = () => {
  const offer = usePermissionOffer();
  return offer && <OfferNotice offer={offer} />;
};
