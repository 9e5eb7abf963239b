import {Alert, Button, Group, Text} from '@mantine/core';
import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Refusal} from '../../../../domain/core/refusal';
import type {SourceFile} from '../../../../domain/imports/fileKind';
import {likelyHeaders} from '../../../../domain/imports/table/table';
import {rememberScorecardMapping} from '../../../../domain/scores/callables';
import {readMapped, type Scorecard} from '../../../../domain/scores/files/scorecard';
import {mappingSchema, scorecardMappings, type Mapping} from '../../../../domain/scores/records';
import {useCall} from '../../../../src/hooks/data/useCall';
import {useList} from '../../../../src/hooks/data/useList';
import {useErrorText} from '../../../../src/hooks/useWording';
import {Loaded} from '../../../components';
import ColumnMapper from '../components/ColumnMapper';
import Unrecognized from '../components/Unrecognized';
import type {ReviewProps} from '../importReview';
import ScorecardReview from './ScorecardReview';

interface Fit {
  mapping: Mapping;
  reading: Scorecard | Refusal;
}

function firstFit(file: SourceFile, mappings: Mapping[]): Fit | undefined {
  for (const mapping of mappings) {
    try {
      const reading = readMapped(file, mapping);
      if (reading) return {mapping, reading};
    } catch (error) {
      if (error instanceof Refusal) return {mapping, reading: error};
      throw error;
    }
  }
  return undefined;
}

/** A file of no known kind, which may be another network's scorecard. */
const MappedReview = ({file}: ReviewProps): ReactNode => {
  const {t} = useTranslation('scores');
  const call = useCall();
  const errorText = useErrorText();
  const remembered = useList({
    collection: scorecardMappings,
    orderBy: [['updatedAt', 'desc']],
    limit: 20,
  });
  const [chosen, setChosen] = useState<Partial<Mapping>>();
  const fit = useMemo(() => {
    const earlier = remembered.data?.map(({columns}) => columns) ?? [];
    return firstFit(file, chosen ? [mappingSchema.safeParse(chosen).data ?? []].flat() : earlier);
  }, [file, chosen, remembered.data]);

  return (
    <Loaded source={remembered}>
      {() => (
        <>
          {!chosen && !fit && <Unrecognized file={file} />}
          {chosen ? (
            <ColumnMapper headers={likelyHeaders(file)} value={chosen} onChange={setChosen} />
          ) : (
            <Group justify="space-between">
              <Text size="sm">{t(fit ? 'mapping.remembered' : 'mapping.offer')}</Text>
              <Button
                variant="light"
                onClick={() => setChosen(fit?.mapping ?? {name: null, overall: null})}>
                {t(fit ? 'mapping.change' : 'mapping.start')}
              </Button>
            </Group>
          )}
          {fit &&
            (fit.reading instanceof Refusal ? (
              <Alert color="danger">{errorText(fit.reading)}</Alert>
            ) : (
              <ScorecardReview
                reading={fit.reading}
                prepare={() => call(rememberScorecardMapping, fit.mapping)}
              />
            ))}
        </>
      )}
    </Loaded>
  );
};

export default MappedReview;
