import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Defect} from '../../../../domain/fleet/defects';
import {Card, CardHeading, Pill, Text} from '../../../Components';
import {useItemName} from '../../../hooks/fleet/useItemName';
import FindingTrail from './FindingTrail';

const TONES = {closed: 'success', critical: 'danger', open: 'caution'} as const;

const DefectCard = ({defect, children}: {defect: Defect; children?: ReactNode}): ReactNode => {
  const {t} = useTranslation('fleet');
  const name = useItemName()(defect);
  const state = defect.repair ? 'closed' : defect.critical ? 'critical' : 'open';
  return (
    <Card label={name}>
      <CardHeading
        icon="construct-outline"
        tone={TONES[state]}
        title={name}
        aside={<Pill tone={TONES[state]} label={t(`defects.states.${state}`)} />}
      />
      {defect.note ? <Text>{defect.note}</Text> : null}
      <FindingTrail finding={defect} />
      {children}
    </Card>
  );
};

export default DefectCard;
