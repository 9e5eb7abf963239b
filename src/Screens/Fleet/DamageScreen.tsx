import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Denied, Loaded, Screen} from '../../Components';
import {useCompany} from '../../context/CompanyContext';
import {useDamageCase} from '../../hooks/fleet/useDamageCase';
import type {ScreenProps} from '../../Navigations/area';
import DamageCard from './components/DamageCard';
import DamageEvidence from './components/DamageEvidence';
import RepairSheet from './components/RepairSheet';

const DamageScreen = ({route}: ScreenProps<'Damage'>): ReactNode => {
  const {damageId} = route.params;
  const {t} = useTranslation('fleet');
  const {can} = useCompany();
  const {facts, trace} = useDamageCase(damageId);
  const [repairing, setRepairing] = useState(false);
  const {damage, van} = facts.data ?? {};
  const title = van ? t('trace.title', {van: van.label}) : t('titles.damage');
  const repairable = damage && !damage.repair && can('writeAll', 'fleet');
  return (
    <Screen
      title={title}
      footer={
        repairable && (
          <Button
            look="outline"
            label={t('repair.damage.action')}
            onPress={() => setRepairing(true)}
          />
        )
      }>
      <Loaded source={facts}>
        {() =>
          damage ? (
            <>
              <DamageCard damage={damage} />
              <Loaded source={trace}>
                {found => <DamageEvidence trace={found} closeUpId={damage.photoId} />}
              </Loaded>
            </>
          ) : (
            <Denied />
          )
        }
      </Loaded>
      {repairing && (
        <RepairSheet
          kind="damage"
          findingId={damageId}
          title={title}
          onClose={() => setRepairing(false)}
        />
      )}
    </Screen>
  );
};

export default DamageScreen;
