import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { Row } from '../../../components/Layout';
import { SPACE } from '../../../constants/theme';

const SHORTCUTS = [
  {
    routeName: 'ProfileReview',
    label: 'Profile review',
    icon: 'images-outline',
  },
  { routeName: 'Sitrep', label: 'Sitrep', icon: 'newspaper-outline' },
];

export const ShortcutTiles = () => {
  const navigation = useNavigation();
  return (
    <Row gap="sm" style={styles.row}>
      {SHORTCUTS.map(({ routeName, label, icon }) => (
        <Card
          key={routeName}
          aria-label={label}
          onPress={() => navigation.navigate(routeName)}
          style={styles.tile}
        >
          <IconTile icon={icon} />
          <AppText
            variant="captionStrong"
            isCentered
            maxFontSizeMultiplier={1.5}
          >
            {label}
          </AppText>
        </Card>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    paddingHorizontal: SPACE.xs,
  },
});
