import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { SIZE } from '../constants/theme';
import { AppIconButton } from './AppIconButton';
import { Heading } from './AppText';
import { Column, Row } from './Layout';

/** The header of a pushed screen. `children` are its trailing buttons. */
export const StackHeader = ({ title, isModal = false, children }) => {
  const navigation = useNavigation();
  return (
    <Row gap="sm">
      <AppIconButton
        icon={isModal ? 'close' : 'chevron-back'}
        label={isModal ? 'Close' : 'Back'}
        onPress={() => navigation.goBack()}
      />
      <Column isFlexible>
        {title && (
          <Heading isCentered maxFontSizeMultiplier={1.4}>
            {title}
          </Heading>
        )}
      </Column>
      <Row gap="sm" style={styles.trailing}>
        {children}
      </Row>
    </Row>
  );
};

const styles = StyleSheet.create({
  trailing: { minWidth: SIZE.touchTarget },
});
