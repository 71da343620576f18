import { StyleSheet } from 'react-native';
import { AppText, Caption } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Row, SplitRow } from '../../../components/Layout';
import { Tappable } from '../../../components/Tappable';
import { SPACE } from '../../../constants/theme';

/** A mission card's title, which expands and collapses its steps. */
export const MissionHeader = ({ title, caption, isExpanded, onPress }) => (
  <Tappable
    aria-expanded={isExpanded}
    accessibilityHint={isExpanded ? 'Shows fewer steps' : 'Shows every step'}
    onPress={onPress}
    style={styles.header}
  >
    <Row gap="xs">
      <SplitRow isFlexible>
        <AppText variant="button">{title}</AppText>
        <Caption>{caption}</Caption>
      </SplitRow>
      <Icon
        name={isExpanded ? 'chevron-up' : 'chevron-down'}
        size={18}
        color="mutedText"
      />
    </Row>
  </Tappable>
);

const styles = StyleSheet.create({
  // The touch target extends into the card's padding and gap.
  header: { marginVertical: -SPACE.sm, paddingVertical: SPACE.sm },
});
