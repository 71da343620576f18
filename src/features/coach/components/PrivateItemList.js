import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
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
        <AppText color={color}>{text}</AppText>
      </Row>
    </Tappable>
  );
};

/** The names and contacts found in a thread. A name can be restored, and a contact cannot. */
export const PrivateItemList = ({
  session: { privateItems, thread, isPending, updateThread },
}) => {
  const items = privateItems.slice(0, MAX_ITEM_COUNT);
  const omittedCount = privateItems.length - items.length;
  const contacts = items.filter(item => !item.key);
  const names = items.filter(item => item.key);
  return (
    <Column>
      {contacts.length > 0 && (
        <AppText color="accent">
          {contacts.map(contact => contact.text).join(', ')}
        </AppText>
      )}
      <View style={styles.names}>
        {names.map(({ key, text }) => (
          <NameToggle
            key={key}
            text={text}
            isHidden={!thread.restoredKeys.includes(key)}
            isDisabled={isPending}
            onPress={() =>
              updateThread({ restoredKeys: toggleRestoredKey(thread, key) })
            }
          />
        ))}
      </View>
      {omittedCount > 0 && (
        <Caption>And {formatInteger(omittedCount)} more.</Caption>
      )}
      {names.length > 0 && <Caption>Not a name? Untick it to send it.</Caption>}
    </Column>
  );
};

const styles = StyleSheet.create({
  names: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.lg },
  shrinkable: { flexShrink: 1 },
});
