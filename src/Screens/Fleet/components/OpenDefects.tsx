import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {criticalFirst, defects, type Defect} from '../../../../domain/fleet/defects';
import type {Vehicle} from '../../../../domain/fleet/vehicles';
import {Button, Loaded, Section} from '../../../Components';
import {useCompany} from '../../../context/CompanyContext';
import {useList} from '../../../hooks/data/useList';
import {useItemName} from '../../../hooks/fleet/useItemName';
import DefectCard from './DefectCard';
import RepairSheet from './RepairSheet';

const OpenDefects = ({van}: {van: Vehicle}): ReactNode => {
  const {t} = useTranslation('fleet');
  const {can} = useCompany();
  const nameOf = useItemName();
  const [closing, setClosing] = useState<Defect>();
  const open = useList({
    collection: defects,
    where: [
      ['vehicleId', '==', van.id],
      ['repair', '==', null],
    ],
  });
  return (
    <Section title={t('defects.open')}>
      <Loaded source={open}>
        {found =>
          [...found].sort(criticalFirst).map(defect => (
            <DefectCard key={defect.id} defect={defect}>
              {can('writeAll', 'fleet') && (
                <Button
                  look="tinted"
                  compact
                  label={t('repair.defect.action')}
                  onPress={() => setClosing(defect)}
                />
              )}
            </DefectCard>
          ))
        }
      </Loaded>
      {closing && (
        <RepairSheet
          kind="defect"
          findingId={closing.id}
          title={nameOf(closing)}
          onClose={() => setClosing(undefined)}
        />
      )}
    </Section>
  );
};

export default OpenDefects;
