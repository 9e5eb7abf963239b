import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Damage} from '../../../../domain/fleet/damage';
import {Card, Chevron, Stack, Text, VanDrawing} from '../../../Components';
import FindingTrail from './FindingTrail';

const DamageCard = ({damage, onPress}: {damage: Damage; onPress?(): void}): ReactNode => {
  const {t} = useTranslation('inspection');
  return (
    <Card onPress={onPress}>
      <Stack row gap={10}>
        <VanDrawing side={damage.side} pins={[damage]} width={112} />
        <Stack grow gap={0}>
          <Text variant="strong">{damage.note || t('damage.noNote')}</Text>
          <Text variant="secondary">{t(`sides.${damage.side}`)}</Text>
        </Stack>
        {onPress && <Chevron />}
      </Stack>
      <FindingTrail finding={damage} />
    </Card>
  );
};

export default DamageCard;
