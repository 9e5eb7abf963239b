import {Alert} from '@mantine/core';
import {useMemo, type ReactNode} from 'react';
import type {SourceFile} from '../../../../domain/imports/fileKind';
import {whyUnrecognized} from '../../../../domain/imports/recognize';
import {useErrorText} from '../../../../src/hooks/useWording';

const Unrecognized = ({file}: {file: SourceFile}): ReactNode => {
  const errorText = useErrorText();
  const reason = useMemo(() => whyUnrecognized(file), [file]);
  return <Alert color="danger">{errorText(reason)}</Alert>;
};

export default Unrecognized;
