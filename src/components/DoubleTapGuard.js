import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from './Layout';

const DOUBLE_TAP_MS = 400;

/** Blocks touches briefly when `contentKey` changes, so a second tap cannot hit the button that replaced the first. */
export const DoubleTapGuard = ({ contentKey, children }) => {
  const [settledKey, setSettledKey] = useState(contentKey);

  useEffect(() => {
    const timeoutId = setTimeout(
      () => setSettledKey(contentKey),
      DOUBLE_TAP_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [contentKey]);

  return (
    <Column
      gap="md"
      collapsable={false}
      style={settledKey !== contentKey && styles.blocked}
    >
      {children}
    </Column>
  );
};

const styles = StyleSheet.create({
  blocked: { pointerEvents: 'box-only' },
});
