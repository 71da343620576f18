import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Caption } from '../../../components/AppText';
import { SNACKBAR_CLEARANCE } from '../../../components/Snackbar';
import { SPACE } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { useNow, useSnackbarStore } from '../../../store/storeHooks';
import { LogRow } from './LogRow';

const Separator = () => {
  const colors = useColors();
  return (
    <View style={[styles.separator, { backgroundColor: colors.border }]} />
  );
};

const SwipeHint = () => (
  <Caption isCentered style={styles.hint}>
    Swipe a match left when it ends.
  </Caption>
);

export const LogList = ({ matches, outcomes, header, emptyState }) => {
  const navigation = useNavigation();
  const now = useNow();
  const dismissMessage = useSnackbarStore(state => state.dismissMessage);

  const openMatch = useCallback(
    matchId => {
      // Match Detail has its own Undo.
      dismissMessage();
      navigation.navigate('MatchDetail', { matchId });
    },
    [navigation, dismissMessage],
  );

  const renderRow = useCallback(
    ({ item }) => (
      <LogRow
        match={item}
        now={now}
        onOpen={openMatch}
        onAdvance={outcomes.advanceMatch}
        onEnd={outcomes.endMatch}
      />
    ),
    [now, openMatch, outcomes],
  );

  return (
    <FlatList
      data={matches}
      renderItem={renderRow}
      // Without `strictMode`, FlatList renders every mounted cell again on each tap.
      strictMode
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={matches.length > 0 ? SwipeHint : null}
      ListEmptyComponent={emptyState}
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: SNACKBAR_CLEARANCE },
  header: { paddingHorizontal: SPACE.xl, paddingVertical: SPACE.xs },
  hint: { padding: SPACE.xl },
  separator: { height: 1, marginHorizontal: SPACE.xl },
});
