import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Card from '../Card';
import Photo from '../photos/Photo';
import Text from '../Text';

/** A photo of one side of a van, or the gap where none was taken. */
const SidePhoto = ({id, label}: {id: string | null | undefined; label: string}): ReactNode => {
  const {t} = useTranslation('inspection');
  if (id) return <Photo id={id} label={label} style={styles.frame} />;
  return (
    <Card tint="neutral" style={styles.frame}>
      <Text variant="caption" color="neutral" center>
        {t('report.noPhoto')}
      </Text>
    </Card>
  );
};

const styles = StyleSheet.create({frame: {aspectRatio: 4 / 3, justifyContent: 'center'}});

export default SidePhoto;
