import { StyleSheet } from 'react-native';
import { SPACE } from '../constants/theme';
import { AppText, Heading } from './AppText';
import { IconTile } from './IconTile';
import { Column } from './Layout';

/** `children` are the actions that lead out of this state. */
export const EmptyState = ({ icon, title, body, children }) => (
  <Column gap="xl" style={styles.container}>
    <Column gap="md" style={styles.message}>
      <IconTile icon={icon} tone="primary" size={72} />
      <Heading variant="subtitle" isCentered>
        {title}
      </Heading>
      <AppText color="mutedText" isCentered>
        {body}
      </AppText>
    </Column>
    {children}
  </Column>
);

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: SPACE.xl },
  message: { alignItems: 'center' },
});
