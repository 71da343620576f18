import { Notice } from '../../../components/Notice';
import { TextLink } from '../../../components/TextLink';
import { useBillingNotice } from '../hooks/useBillingNotice';

export const TrialBanner = () => {
  const notice = useBillingNotice();
  return (
    notice && (
      <Notice {...notice}>
        {notice.actions.map(action => (
          <TextLink key={action.label} {...action} />
        ))}
      </Notice>
    )
  );
};
