import { StyleSheet } from 'react-native';
import { AppText, Caption } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Row, WrappingRow } from '../../../components/Layout';
import { Tappable } from '../../../components/Tappable';
import { SPACE } from '../../../constants/theme';
import { toggleRestoredKey } from '../../../domain/coach/thread';
import { formatInteger } from '../../../text/formatNumbers';

/** Keeps a paste far over the limit from rendering thousands of items. */
const MAX_ITEM_COUNT = 30;

const NameToggle = ({ text, isHidden, ...tappableProps }) => {
  const color = isHidden ? 'accent' : 'mutedText';
  return (
    <Tappable
      role="checkbox"
      aria-label={`Hide ${text}`}
      aria-checked={isHidden}
      style={styles.shrinkable}
      {...tappableProps}
    >
      <Row gap="xs">
        <Icon
          name={isHidden ? 'checkbox' : 'square-outline'}
          size={18}
          color={color}
        />
        <AppText color={color} style={styles.shrinkable}>
          {text}
        </AppText>
      </Row>
    </Tappable>
  );
};

/** The names and contacts found in a thread. A name can be restored, and a contact cannot. */
export const PrivateItemList = ({
  session: { privateItems, thread, isPending, updateThread },
}) => (
  <>
    <WrappingRow style={styles.list}>
      {privateItems.slice(0, MAX_ITEM_COUNT).map(({ key, text }) =>
        key ? (
          <NameToggle
            key={key}
            text={text}
            isHidden={!thread.restoredKeys.includes(key)}
            isDisabled={isPending}
            onPress={() =>
              updateThread({ restoredKeys: toggleRestoredKey(thread, key) })
            }
          />
        ) : (
          <AppText
            key={text}
            color="accent"
            numberOfLines={1}
            style={styles.shrinkable}
          >
            {text}
          </AppText>
        ),
      )}
      {privateItems.length > MAX_ITEM_COUNT && (
        <Caption>
          and {formatInteger(privateItems.length - MAX_ITEM_COUNT)} more
        </Caption>
      )}
    </WrappingRow>
    {privateItems.some(item => item.key) && (
      <Caption>Not a name? Untick it to send the word.</Caption>
    )}
  </>
);

const styles = StyleSheet.create({
  list: { columnGap: SPACE.lg, rowGap: 0 },
  shrinkable: { flexShrink: 1 },
});
