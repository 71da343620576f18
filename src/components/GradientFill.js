import { useColors } from '../hooks/useColors';
import { useServices } from '../services/ServicesContext';

const START = { x: 0, y: 0 };
const ENDS = {
  horizontal: { x: 1, y: 0 },
  vertical: { x: 0, y: 1 },
  diagonal: { x: 1, y: 1 },
};

/** Fills its parent with the palette gradient called `name`. */
export const GradientFill = ({
  name = 'brandGradient',
  direction = 'diagonal',
}) => {
  const { GradientView } = useServices();
  const colors = useColors();
  return (
    <GradientView colors={colors[name]} start={START} end={ENDS[direction]} />
  );
};
