import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { useColors } from '../hooks/useColors';

/** Decorative: the control or text beside it carries the meaning. */
export const Icon = ({ name, size = 22, color = 'text' }) => {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
};
