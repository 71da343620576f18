import { Notice } from '../../../components/Notice';

export const RefusalNotice = () => (
  <Notice
    role="alert"
    icon="hand-left-outline"
    title="We held that answer back"
    body="Dateward never writes a script, rates looks or pressures anyone. Ask about the approach, not the words."
  />
);
