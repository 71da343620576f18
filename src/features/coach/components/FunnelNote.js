import { StyleSheet } from 'react-native';
import { AppText, Caption } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { RADIUS, SPACE } from '../../../constants/theme';

// With a capturing group, `split` puts each match at an odd index.
const COUNTS_PATTERN = /(\d[\d,]* of (?:your )?(?:last )?\d+(?:,\d{3})*)/;

/** A sentence about the user's numbers, with its counts in bold. */
export const FunnelNote = ({ text }) => (
  <Card tone="accent" style={styles.note}>
    <Icon name="funnel-outline" size={18} color="accent" />
    <Caption color="text" isFlexible selectable={false}>
      {text.split(COUNTS_PATTERN).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <AppText key={index} variant="captionStrong">
            {part.replace(/ /g, '\u00A0')}
          </AppText>
        ),
      )}
    </Caption>
  </Card>
);

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
  },
});
