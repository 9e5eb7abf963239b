import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {use, type ComponentProps, type ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GUTTER} from '../../constant/measures';
import {useColors} from '../../hooks/useColors';
import {useKeyboardShown} from '../../hooks/useKeyboardShown';
import {AROUND_KEYBOARD} from './aroundKeyboard';
import Header from './Header';

interface Props {
  children: ReactNode;
  title?: string;
  actions?: ReactNode;
  /** In place of the title. */
  heading?: ReactNode;
  /** Pinned below the content, and above the keyboard. */
  footer?: ReactNode;
  /** False when the content is a `List` or fills the screen itself. */
  scroll?: boolean;
  scrollRef?: ComponentProps<typeof ScrollView>['ref'];
  muted?: boolean;
}

const Screen = ({
  children,
  title,
  actions,
  heading,
  footer,
  scroll = true,
  scrollRef,
  muted,
}: Props): ReactNode => {
  const colors = useColors();
  const {bottom} = useSafeAreaInsets();
  const inTabs = use(BottomTabBarHeightContext) !== undefined;
  const typing = useKeyboardShown();
  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: muted ? colors.pageMuted : colors.page,
          paddingBottom: inTabs || typing ? 0 : bottom,
        },
      ]}>
      {(title !== undefined || heading !== undefined) && (
        <Header title={title} actions={actions}>
          {heading}
        </Header>
      )}
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          {...AROUND_KEYBOARD}
          contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? (
        <View
          style={[styles.footer, inTabs && styles.clearOfDisc, {borderTopColor: colors.divider}]}>
          {footer}
        </View>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  content: {flexGrow: 1, gap: 16, paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 36},
  footer: {gap: 8, paddingHorizontal: GUTTER, paddingVertical: 12, borderTopWidth: 1},
  clearOfDisc: {paddingBottom: 28},
});

export default Screen;
