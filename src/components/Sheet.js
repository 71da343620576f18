import { StyleSheet, View } from 'react-native';
import ActionSheet, { ScrollView } from 'react-native-actions-sheet';
import { RADIUS, SPACE } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { Heading } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

const BACKDROP_PROPS = { accessible: false, tabIndex: -1 };

/** A bottom sheet, controlled through `useSheet`. Its content is mounted only while it is open. */
export const Sheet = ({ sheet, title, footer, onClose, children }) => {
  const colors = useColors();
  return (
    <ActionSheet
      ref={sheet.ref}
      aria-label={title}
      gestureEnabled
      defaultOverlayOpacity={0.55}
      backdropProps={BACKDROP_PROPS}
      onClose={onClose}
      containerStyle={{
        ...styles.container,
        backgroundColor: colors.background,
      }}
      indicatorStyle={{ ...styles.indicator, backgroundColor: colors.border }}
    >
      <View style={styles.body}>
        <Row style={styles.header}>
          <Heading variant="subtitle" isFlexible>
            {title}
          </Heading>
          <IconButton icon="close" label="Close" onPress={sheet.close} />
        </Row>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer && (
          <Column gap="xs" style={styles.footer}>
            {footer}
          </Column>
        )}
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
  footer: {
    paddingHorizontal: SPACE.xl,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.md,
  },
});
