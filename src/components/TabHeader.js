import { StyleSheet } from 'react-native';
import { SIZE } from '../constants/theme';
import { Heading } from './AppText';
import { Row } from './Layout';

/** The large title of a tab. `children` are its trailing buttons. */
export const TabHeader = ({ title, children }) => (
  <Row style={styles.header}>
    <Heading variant="title" isFlexible>
      {title}
    </Heading>
    {children}
  </Row>
);

const styles = StyleSheet.create({
  header: { minHeight: SIZE.touchTarget },
});
