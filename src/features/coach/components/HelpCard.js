import { StyleSheet } from 'react-native';
import { AppButton } from '../../../components/AppButton';
import { AppText, Caption, Heading } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Column } from '../../../components/Layout';
import { SPACE } from '../../../constants/theme';
import { HELP_TITLE } from '../answerText';
import { useHelplineDirectory } from '../hooks/useHelplineDirectory';

/** Replaces a `get_help` answer. It holds no model text and none of the user's numbers. */
export const HelpCard = () => {
  const openHelplineDirectory = useHelplineDirectory();
  return (
    <Card tone="accent" gap="md" style={styles.card}>
      <Icon name="heart" size={28} color="accent" />
      <Heading variant="subtitle">{HELP_TITLE}</Heading>
      <AppText>
        Call a person you trust, or a helpline. Helplines are free and
        confidential. If anyone is in danger, call your local emergency number.
      </AppText>
      <AppButton
        label="Find a helpline near you"
        onPress={openHelplineDirectory}
      />
      <Column>
        <Caption isCentered>US and Canada: 988</Caption>
        <Caption isCentered>UK and Ireland: 116 123</Caption>
      </Column>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACE.xl, paddingVertical: SPACE.xl },
});
