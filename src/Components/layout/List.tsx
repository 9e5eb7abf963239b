import {FlashList} from '@shopify/flash-list';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {GUTTER} from '../../constant/measures';
import {AROUND_KEYBOARD} from './aroundKeyboard';

interface Props<T> {
  items: readonly T[];
  /** Rows are recycled, so they hold no state of their own. */
  renderItem(item: T, index: number): ReactNode;
  kindOf?(item: T): string;
  header?: ReactNode;
  footer?: ReactElement;
  empty?: ReactElement;
  onEndReached?: () => void;
}

/** A long list, virtualised. It scrolls by itself, in a `Screen` with `scroll={false}`. */
const List = <T extends {id: string}>({
  items,
  renderItem,
  kindOf,
  header,
  footer,
  empty,
  onEndReached,
}: Props<T>): ReactNode => (
  <FlashList
    tabIndex={0}
    data={items}
    keyExtractor={item => item.id}
    getItemType={kindOf}
    renderItem={({item, index}) => <View style={styles.item}>{renderItem(item, index)}</View>}
    ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
    ListFooterComponent={footer}
    ListEmptyComponent={empty}
    onEndReached={onEndReached}
    // What arrives at the top, such as a call-out, must come into view.
    maintainVisibleContentPosition={{disabled: true}}
    {...AROUND_KEYBOARD}
    contentContainerStyle={styles.content}
  />
);

const styles = StyleSheet.create({
  content: {paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 28},
  header: {gap: 14, paddingBottom: 14},
  item: {paddingBottom: 10},
});

export default List;
