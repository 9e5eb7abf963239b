import type {ReactNode} from 'react';
import type {Finding} from '../../../../domain/fleet/findings';
import {Banner, Text} from '../../../Components';
import {useFindingText} from '../../../hooks/fleet/useFindingText';

/** Who reported it, and once it is repaired, who recorded that, when, and what was done. */
const FindingTrail = ({finding}: {finding: Finding}): ReactNode => {
  const text = useFindingText();
  const {repair} = finding;
  return (
    <>
      <Text variant="caption">{text.reported(finding)}</Text>
      {repair && <Banner tone="success" message={text.repaired(repair)} detail={repair.note} />}
    </>
  );
};

export default FindingTrail;
