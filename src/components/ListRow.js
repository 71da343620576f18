import { StyleSheet } from 'react-native';
import { SPACE } from '../constants/theme';
import { AppText, Caption } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Layout';
import { Tappable } from './Tappable';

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
      {icon ? <IconTile icon={icon} tone={iconTone} /> : leading}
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
