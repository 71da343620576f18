import { StyleSheet } from 'react-native';
import { SIZE } from '../constants/theme';
import { useScaledWidth } from '../hooks/useScaledWidth';
import { Heading } from './AppText';
import { Row } from './Layout';

/** On a narrower window, or with larger text, the large title does not fit beside three buttons. */
const MIN_WIDTH_FOR_LARGE_TITLE = 360;

/** The title of a tab. `children` are its trailing buttons. */
export const TabHeader = ({ title, children }) => {
  const isLarge = useScaledWidth() >= MIN_WIDTH_FOR_LARGE_TITLE;
  return (
    <Row gap="sm" style={styles.header}>
      <Heading
        variant={isLarge ? 'title' : 'subtitle'}
        isFlexible
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {title}
      </Heading>
      {children}
    </Row>
  );
};

const styles = StyleSheet.create({
  header: { minHeight: SIZE.touchTarget },
});
