import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, Text, Touch} from '../Components';
import {shadow} from '../constant/measures';
import {useColors} from '../hooks/useColors';
import {useKeyboardShown} from '../hooks/useKeyboardShown';
import Slot from './Slot';
import {TAB_ICONS, type TabName} from './tabs';

const TabBar = ({state, navigation, insets}: BottomTabBarProps): ReactNode => {
  const {t} = useTranslation();
  const colors = useColors();
  if (useKeyboardShown()) return null;
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.card,
          borderTopColor: colors.divider,
          paddingBottom: insets.bottom,
        },
      ]}>
      {state.routes.map((route, index) => {
        const name = route.name as TabName;
        const selected = index === state.index;
        const color = selected ? 'brandText' : 'secondary';
        return (
          <Touch
            key={route.key}
            role="tab"
            aria-selected={selected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}>
            {name === 'TimeClock' ? (
              <View style={[styles.disc, {backgroundColor: colors.brand}]}>
                <Icon name={TAB_ICONS[name]} size={26} color="onFill" />
              </View>
            ) : (
              <View style={styles.icon}>
                {selected && <View style={[styles.dash, {backgroundColor: colors.brandText}]} />}
                <Icon
                  name={selected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
                  size={selected ? 26 : 24}
                  color={color}
                />
              </View>
            )}
            <Text variant="micro" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {t(`tabs.${name}`)}
            </Text>
            {name === 'ChatList' && (
              <View style={styles.badge}>
                <Slot name="chatTabBadge" />
              </View>
            )}
          </Touch>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', borderTopWidth: 1},
  tab: {
    flex: 1,
    height: 65,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 3,
    paddingBottom: 8,
  },
  icon: {height: 28, alignItems: 'center', justifyContent: 'center'},
  dash: {position: 'absolute', top: -11, width: 20, height: 3, borderRadius: 2},
  disc: {
    position: 'absolute',
    top: -20,
    width: 56,
    height: 56,
    borderRadius: 28,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: shadow.action,
  },
  badge: {position: 'absolute', top: 5, left: '55%'},
});

export default TabBar;
