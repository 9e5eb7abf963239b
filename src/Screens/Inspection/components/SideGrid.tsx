import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {chunksOf} from '../../../../domain/core/lists';
import {SIDES, type Side} from '../../../../domain/fleet/inspections';
import {Stack, Text} from '../../../Components';

/** A captioned frame for each side of the van, two by two. Its content fills it. */
const SideGrid = ({children}: {children(side: Side): ReactNode}): ReactNode => {
  const {t} = useTranslation('inspection');
  return chunksOf(SIDES, 2).map((sides, row) => (
    <Stack key={row} row gap={10} align="flex-start">
      {sides.map(side => (
        <Stack key={side} grow gap={4}>
          <View style={styles.frame}>{children(side)}</View>
          <Text variant="label" center>
            {t(`sides.${side}`)}
          </Text>
        </Stack>
      ))}
    </Stack>
  ));
};

const styles = StyleSheet.create({frame: {aspectRatio: 4 / 3}});

export default SideGrid;
