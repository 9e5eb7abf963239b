import {Alert, Button} from '@mantine/core';
import type {ReactNode} from 'react';
import type {Failure} from '../../src/hooks/account/useSecret';
import {NotReady} from '../components';

/** Stands in for a setup key or recovery codes that are on their way, or were refused. */
const Awaited = ({failure}: {failure: Failure | undefined}): ReactNode =>
  failure ? (
    <>
      <Alert color="caution">{failure.message}</Alert>
      <Button size="md" onClick={failure.action.onPress}>
        {failure.action.label}
      </Button>
    </>
  ) : (
    <NotReady status="loading" />
  );

export default Awaited;
