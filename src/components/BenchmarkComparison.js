import { formatPercent, formatRate } from '../text/formatNumbers';
import { AppText, Caption } from './AppText';
import { Column, SplitRow } from './Layout';
import { RateBar } from './RateBar';

/** A `RateBar` with both figures written under it. */
export const BenchmarkComparison = ({ result, variant }) => {
  const color = variant === 'brand' ? 'onBrand' : 'text';
  return (
    <Column gap="xs">
      <RateBar result={result} variant={variant} />
      <SplitRow>
        <AppText variant="captionStrong" color={color}>
          {result.rate === null
            ? 'No outcome yet'
            : `You ${formatRate(result)}`}
        </AppText>
        <Caption color={color}>
          Benchmark {formatPercent(result.benchmarkRate)} (estimate)
        </Caption>
      </SplitRow>
    </Column>
  );
};
