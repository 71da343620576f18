import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { RADIUS } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { PHOTO_ASPECT_RATIO } from './PhotoThumbnail';

const WIDTH = 80;
const HEIGHT = WIDTH / PHOTO_ASPECT_RATIO;

/** A head and shoulders, standing on the bottom edge and centred on `x`. */
const Figure = ({ x, scale, fill }) => (
  <G transform={`translate(${x} ${HEIGHT}) scale(${scale})`} fill={fill}>
    <Circle cx={0} cy={-58} r={17} />
    <Path d="M-32 0V-8C-32 -26 -18 -36 0 -36S32 -26 32 -8V0Z" />
  </G>
);

/** Draws an example's `photo`, whose `background` and `foreground` name palette colours. */
export const ExamplePhoto = ({ photo }) => {
  const colors = useColors();
  return (
    <View accessible role="img" aria-label={photo.label} style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Rect width={WIDTH} height={HEIGHT} fill={colors[photo.background]} />
        {photo.figures.map(figure => (
          <Figure key={figure.x} {...figure} fill={colors[photo.foreground]} />
        ))}
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    aspectRatio: PHOTO_ASPECT_RATIO,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
});
