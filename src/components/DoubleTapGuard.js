import { StyleSheet } from 'react-native';
import { useIsSettled } from '../hooks/useIsSettled';
import { Column } from './Layout';

/**
 * A `Column` that blocks touches briefly when it appears and when `contentKey`
 * changes, so a double tap cannot hit a button that its first tap revealed.
 */
export const DoubleTapGuard = ({ contentKey = 0, style, ...columnProps }) => {
  const isSettled = useIsSettled(contentKey);
  return (
    <Column
      collapsable={false}
      style={[style, !isSettled && styles.blocked]}
      {...columnProps}
    />
  );
};

const styles = StyleSheet.create({
  blocked: { pointerEvents: 'box-only' },
});
