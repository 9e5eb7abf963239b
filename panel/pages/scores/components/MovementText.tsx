import {Text} from '@mantine/core';
import type {ReactNode} from 'react';
import type {Movement} from '../../../../domain/scores/standing';
import {useScoreWording} from '../../../../src/hooks/scores/useScoreWording';

const MovementText = ({movement}: {movement: Movement | null}): ReactNode => {
  const worded = useScoreWording().movement(movement);
  return (
    worded && (
      <Text span fz={13} fw={600} c={worded.tone} style={{whiteSpace: 'nowrap'}}>
        {worded.text}
      </Text>
    )
  );
};

export default MovementText;
