import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Layout';

export const BulletList = ({
  items,
  icon = 'checkmark-circle',
  iconColor = 'accent',
}) => (
  <Column gap="sm">
    {items.map((item, index) => (
      <Row key={index} gap="sm" style={styles.item}>
        <View style={styles.bullet}>
          <Icon name={icon} size={18} color={iconColor} />
        </View>
        <AppText isFlexible>{item}</AppText>
      </Row>
    ))}
  </Column>
);

const styles = StyleSheet.create({
  item: { alignItems: 'flex-start' },
  bullet: { paddingTop: 2 },
});
