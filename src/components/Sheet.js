import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import ActionSheet, { ScrollView } from 'react-native-actions-sheet';
import { RADIUS, SPACE } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { useKeyboardState } from '../hooks/useKeyboardState';
import { DOUBLE_TAP_MS } from '../hooks/usePressCooldown';
import { useServices } from '../services/ServicesContext';
import { AppIconButton } from './AppIconButton';
import { Heading } from './AppText';
import { Footer } from './Footer';
import { Row } from './Layout';

const BACKDROP_PROPS = { accessible: false };

/** A bottom sheet, controlled through `useSheet`. Its content is mounted only while it is open. */
export const Sheet = ({ sheet, title, footer, onClose, children }) => {
  const colors = useColors();
  const navigation = useNavigation();
  const { getNow } = useServices();
  const { isSpaceLimited } = useKeyboardState();
  const openedAtRef = useRef(0);
  const footerElement = footer && <Footer>{footer}</Footer>;

  // A modal would stay above the screen that a notification opens.
  useEffect(
    () => navigation.addListener('blur', sheet.close),
    [navigation, sheet],
  );

  // The second half of a double tap on the opener lands on the backdrop.
  const closeUnlessJustOpened = () => {
    if (getNow() - openedAtRef.current > DOUBLE_TAP_MS) {
      sheet.close();
    }
  };

  return (
    <ActionSheet
      ref={sheet.ref}
      gestureEnabled
      defaultOverlayOpacity={0.55}
      backdropProps={BACKDROP_PROPS}
      onBeforeShow={() => (openedAtRef.current = getNow())}
      closeOnTouchBackdrop={false}
      onTouchBackdrop={closeUnlessJustOpened}
      onClose={onClose}
      containerStyle={{
        ...styles.container,
        backgroundColor: colors.background,
      }}
      indicatorStyle={{ ...styles.indicator, backgroundColor: colors.border }}
    >
      <View style={styles.body} onAccessibilityEscape={sheet.close}>
        <Row style={styles.header}>
          <Heading variant="subtitle" isFlexible>
            {title}
          </Heading>
          <AppIconButton icon="close" label="Close" onPress={sheet.close} />
        </Row>
        <ScrollView keyboardShouldPersistTaps="handled">
          <View style={styles.content}>{children}</View>
          {isSpaceLimited && footerElement}
        </ScrollView>
        {!isSpaceLimited && footerElement}
      </View>
    </ActionSheet>
  );
};

const styles = StyleSheet.create({
  container: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  indicator: { width: 40, height: 4, marginTop: SPACE.sm },
  body: { flexShrink: 1 },
  header: { paddingHorizontal: SPACE.xl, paddingBottom: SPACE.xs },
  content: {
    gap: SPACE.md,
    paddingHorizontal: SPACE.xl,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.lg,
  },
});
