import { TextLink } from '../../../components/TextLink';
import { useHelplineDirectory } from '../hooks/useHelplineDirectory';

/** Accompanies a failed request, which may have been one that gets `get_help`. */
export const HelplineLink = () => (
  <TextLink
    label="In crisis? Find a helpline"
    icon="open-outline"
    onPress={useHelplineDirectory()}
  />
);
