import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {IncidentType} from '../../../../domain/incidents/records';
import {CardHeading, Pill, SyncPill, type IconName} from '../../../Components';
import {useFormat} from '../../../hooks/useFormat';
import type {ShownCase} from '../hooks/useUnsentCases';

const ICONS: Record<IncidentType, IconName> = {
  collision: 'car-outline',
  propertyDamage: 'home-outline',
  injury: 'medkit-outline',
  dog: 'paw-outline',
  theft: 'cube-outline',
  customer: 'person-outline',
  nearMiss: 'flash-outline',
  other: 'alert-circle-outline',
};

const CaseHeading = ({
  found: {type, status, occurredAt, syncState},
}: {
  found: ShownCase;
}): ReactNode => {
  const {t} = useTranslation('incidents');
  const format = useFormat();
  const tone = status === 'open' ? 'danger' : 'neutral';
  return (
    <CardHeading
      icon={ICONS[type]}
      tone={tone}
      title={t(`types.${type}`)}
      subtitle={format.moment(occurredAt)}
      aside={
        syncState ? (
          <SyncPill state={syncState} />
        ) : (
          <Pill tone={tone} label={t(`status.${status}`)} />
        )
      }
    />
  );
};

export default CaseHeading;
