import { Caption } from '../../../components/AppText';

export const CraftOnlyNote = () => (
  <Caption>
    Photos are judged on lighting, framing and what they signal. Never on looks.
  </Caption>
);
