import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { DOUBLE_TAP_MS } from '../hooks/usePressCooldown';
import { Column } from './Layout';

/**
 * A `Column` that blocks touches briefly when it appears and when `contentKey`
 * changes, so a double tap cannot hit a button that its first tap revealed.
 */
export const DoubleTapGuard = ({ contentKey = 0, style, ...columnProps }) => {
  const [settledKey, setSettledKey] = useState(null);

  useEffect(() => {
    const timeoutId = setTimeout(
      () => setSettledKey(contentKey),
      DOUBLE_TAP_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [contentKey]);

  return (
    <Column
      collapsable={false}
      style={[style, settledKey !== contentKey && styles.blocked]}
      {...columnProps}
    />
  );
};

const styles = StyleSheet.create({
  blocked: { pointerEvents: 'box-only' },
});
