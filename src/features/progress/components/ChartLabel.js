import { AppText } from '../../../components/AppText';

/** Text inside a chart's fixed geometry. The caption above the chart repeats it at the user's text size. */
export const ChartLabel = props => (
  <AppText variant="tag" isCentered allowFontScaling={false} {...props} />
);
