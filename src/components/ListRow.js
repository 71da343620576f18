import { StyleSheet } from 'react-native';
import { SPACE } from '../constants/theme';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { AppText, Caption } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Layout';
import { Tappable } from './Tappable';

/** Renders nothing under large text, whose words need the width. */
const DecorativeTile = tileProps =>
  useHasLargeText() ? null : <IconTile {...tileProps} />;

/** A title and caption between optional accessories. With `onPress` it is a control. */
export const ListRow = ({
  title,
  caption,
  icon,
  iconTone,
  titleColor,
  leading,
  trailing,
  onPress,
  hasChevron = Boolean(onPress),
  ...tappableProps
}) => {
  const content = (
    <Row style={styles.row}>
      {icon ? <DecorativeTile icon={icon} tone={iconTone} /> : leading}
      <Column isFlexible>
        <AppText variant="strong" color={titleColor}>
          {title}
        </AppText>
        {caption && <Caption>{caption}</Caption>}
      </Column>
      {trailing}
      {hasChevron && (
        <Icon name="chevron-forward" size={18} color="mutedText" />
      )}
    </Row>
  );
  return onPress ? (
    <Tappable onPress={onPress} {...tappableProps}>
      {content}
    </Tappable>
  ) : (
    content
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.xs },
});
