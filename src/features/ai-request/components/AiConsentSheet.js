import { AppButton } from '../../../components/AppButton';
import { AppText, Caption } from '../../../components/AppText';
import { BulletList } from '../../../components/BulletList';
import { DoubleTapGuard } from '../../../components/DoubleTapGuard';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Sheet } from '../../../components/Sheet';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAiConsent } from '../hooks/useAiConsent';

const SENT_ITEMS = [
  'AI Coach: the conversation with its “Where it stands” line, your question, your last three questions and answers, and your totals by stage and end reason. Nicknames, speakers’ names, phone numbers, emails, links and handles are hidden first.',
  'Profile review: your bio as you typed it, and the photos you pick.',
];

export const AiConsentSheet = ({ sheet, onGranted }) => {
  const { aiProviderName, grantConsent } = useAiConsent();
  const agreement = useAsyncAction(async () => {
    await grantConsent();
    sheet.close();
    onGranted?.();
  });
  return (
    <Sheet
      sheet={sheet}
      title="Before anything is sent"
      footer={
        <>
          <ErrorNotice error={agreement.error} />
          <DoubleTapGuard>
            <AppButton label="I agree" onPress={agreement.runAction} />
          </DoubleTapGuard>
          <AppButton label="Not now" variant="text" onPress={sheet.close} />
        </>
      }
    >
      <AppText>
        When you ask, this goes through our server to {aiProviderName}, which
        writes the answer:
      </AppText>
      <BulletList items={SENT_ITEMS} icon="arrow-up-circle-outline" />
      <Caption>
        We discard it once it’s answered, and the rest of your log stays on your
        phone. You can withdraw this in Settings.
      </Caption>
    </Sheet>
  );
};
