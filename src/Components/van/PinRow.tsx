import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../../hooks/useColors';
import Row from '../Row';
import Text from '../Text';
import type {Pin} from './vanShapes';

interface Props {
  pin: Pin & {note: string};
  subtitle: string;
  trailing?: ReactNode;
  onPress?(): void;
}

/** Says what a numbered pin on the diagram is. */
const PinRow = ({pin, ...row}: Props): ReactNode => {
  const {t} = useTranslation('inspection');
  const colors = useColors();
  const look = pin.known
    ? {borderRadius: 7, backgroundColor: colors.outline}
    : {borderRadius: 13, backgroundColor: colors.dangerFill};
  return (
    <Row
      {...row}
      title={pin.note || t('damage.noNote')}
      leading={
        <View style={[styles.pin, look]}>
          <Text variant="label" color="onFill" center allowFontScaling={false}>
            {pin.number}
          </Text>
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({pin: {width: 26, height: 26, justifyContent: 'center'}});

export default PinRow;
