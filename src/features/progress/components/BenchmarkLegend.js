import { View } from 'react-native';
import Svg from 'react-native-svg';
import { Caption } from '../../../components/AppText';
import { Row } from '../../../components/Layout';
import { formatPercent } from '../../../text/formatNumbers';
import { BenchmarkLine } from './BenchmarkLine';

const SAMPLE_WIDTH = 24;

export const BenchmarkLegend = ({ benchmarkRate }) => (
  <Row gap="xs">
    <View aria-hidden testID="benchmark-legend-line">
      <Svg width={SAMPLE_WIDTH} height={4}>
        <BenchmarkLine width={SAMPLE_WIDTH} y={2} />
      </Svg>
    </View>
    <Caption>Benchmark {formatPercent(benchmarkRate)}</Caption>
  </Row>
);
