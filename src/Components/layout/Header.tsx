import {NavigationContext} from '@react-navigation/native';
import {use, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GUTTER, TARGET} from '../../constant/measures';
import IconButton from '../IconButton';
import Stack from '../Stack';
import Text from '../Text';

interface Props {
  title?: string;
  /** In place of the title. */
  children?: ReactNode;
  actions?: ReactNode;
}

/** A pushed screen gets a back button and a centred title; a tab gets a large one at the left. */
const Header = ({title, children, actions}: Props): ReactNode => {
  const {t} = useTranslation();
  const navigation = use(NavigationContext);
  const pushed = navigation?.getState()?.type === 'stack';
  return (
    <Stack row gap={4} style={[styles.header, !pushed && styles.tab]}>
      {pushed && <IconButton icon="chevron-back" label={t('back')} onPress={navigation.goBack} />}
      <View style={styles.middle}>
        {children ?? (
          <Text
            variant={pushed ? 'header' : 'title'}
            role="heading"
            center={pushed}
            numberOfLines={2}>
            {title}
          </Text>
        )}
      </View>
      <Stack row gap={6} justify="flex-end" style={styles.actions}>
        {actions}
      </Stack>
    </Stack>
  );
};

const styles = StyleSheet.create({
  header: {minHeight: 56, paddingHorizontal: 6, paddingVertical: 4},
  tab: {paddingHorizontal: GUTTER, paddingVertical: 8},
  middle: {flex: 1},
  actions: {minWidth: TARGET},
});

export default Header;
