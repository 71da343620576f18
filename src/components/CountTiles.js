import { StyleSheet, useWindowDimensions } from 'react-native';
import { RADIUS, SPACE } from '../constants/theme';
import { formatInteger } from '../text/formatNumbers';
import { AppText, Caption } from './AppText';
import { Card } from './Card';
import { WrappingRow } from './Layout';

/** Fits the longest noun at the default text size. */
const MIN_TILE_WIDTH = 62;

const CountTile = ({ count, singular, plural, tone = 'neutral' }) => {
  const { fontScale } = useWindowDimensions();
  const noun = count === 1 ? singular : plural;
  return (
    <Card
      accessible
      role="group"
      aria-label={`${formatInteger(count)} ${noun}`}
      tone={count > 0 ? tone : 'neutral'}
      style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
    >
      <AppText variant="subtitle">{formatInteger(count)}</AppText>
      <Caption>{noun}</Caption>
    </Card>
  );
};

/** Each of `tiles` is `{ count, singular, plural, tone? }`. The row wraps under large text. */
export const CountTiles = ({ tiles }) => (
  <WrappingRow>
    {tiles.map(tile => (
      <CountTile key={tile.singular} {...tile} />
    ))}
  </WrappingRow>
);

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: 0,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
});
