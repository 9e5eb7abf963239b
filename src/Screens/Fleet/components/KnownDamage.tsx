import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Vehicle} from '../../../../domain/fleet/vehicles';
import {numbered, PinRow, Section, Stack, VanDiagram} from '../../../Components';
import {useFormat} from '../../../hooks/useFormat';
import {useNavigate} from '../../../Navigations/useNavigate';

const KnownDamage = ({van}: {van: Vehicle}): ReactNode => {
  const {t} = useTranslation(['fleet', 'inspection']);
  const format = useFormat();
  const navigate = useNavigate();
  const pins = numbered(van.knownDamage);
  return (
    <Section title={t('fields.damage')}>
      <VanDiagram pins={pins}>
        {() => (
          <Stack gap={0}>
            {pins.map(pin => (
              <PinRow
                key={pin.id}
                pin={pin}
                subtitle={`${t(`inspection:sides.${pin.side}`)} · ${format.moment(pin.reportedAt)}`}
                onPress={() => navigate.to('Damage', {damageId: pin.id})}
              />
            ))}
          </Stack>
        )}
      </VanDiagram>
    </Section>
  );
};

export default KnownDamage;
