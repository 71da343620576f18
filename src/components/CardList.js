import { FlatList } from 'react-native';
import { SCREEN_CONTENT_STYLE } from './Screen';

/** A virtualized list with a scrolling `Screen`'s spacing. */
export const CardList = listProps => (
  <FlatList contentContainerStyle={SCREEN_CONTENT_STYLE} {...listProps} />
);
