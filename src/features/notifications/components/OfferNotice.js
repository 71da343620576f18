import { Notice } from '../../../components/Notice';
import { TextLink } from '../../../components/TextLink';

export const OfferNotice = ({ offer: { actions, ...noticeProps } }) => (
  <Notice {...noticeProps}>
    {actions.map(action => (
      <TextLink key={action.label} hasCooldown {...action} />
    ))}
  </Notice>
);
