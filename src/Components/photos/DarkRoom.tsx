import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GUTTER} from '../../constant/measures';
import {useColors} from '../../hooks/useColors';
import IconButton from '../IconButton';
import Overlay from '../overlays/Overlay';
import Stack from '../Stack';
import Text from '../Text';

interface Props {
  title: string;
  children: ReactNode;
  onClose(): void;
}

/** The full-screen frame of the camera and the photo viewer. */
const DarkRoom = ({title, children, onClose}: Props): ReactNode => {
  const {t} = useTranslation();
  const {top, bottom} = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose}>
      <View
        style={[
          styles.room,
          {backgroundColor: useColors().night, paddingTop: top, paddingBottom: bottom},
        ]}>
        <Stack row style={styles.bar}>
          <Text variant="header" color="onFill" role="heading" grow>
            {title}
          </Text>
          <IconButton
            icon="close"
            color="onFill"
            fill="onFillFaint"
            label={t('close')}
            onPress={onClose}
          />
        </Stack>
        {children}
      </View>
    </Overlay>
  );
};

const styles = StyleSheet.create({room: {flex: 1}, bar: {padding: GUTTER}});

export default DarkRoom;
