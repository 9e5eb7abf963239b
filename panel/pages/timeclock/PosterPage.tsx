import {Box, Button} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {getPoster, replaceStationCode} from '../../../domain/timeclock/callables';
import {stationCodeHashes} from '../../../domain/timeclock/stationCode';
import {useCompany} from '../../../src/context/CompanyContext';
import {useFeedback} from '../../../src/context/FeedbackContext';
import {useCall} from '../../../src/hooks/data/useCall';
import {useFetched} from '../../../src/hooks/data/useFetched';
import {useRecord} from '../../../src/hooks/data/useRecord';
import {useAction} from '../../../src/hooks/useAction';
import {Loaded, Page, PrintButton} from '../../components';
import PosterSheet from './components/PosterSheet';

const PosterPage = (): ReactNode => {
  const {t} = useTranslation('timeclock');
  const {confirm, toast} = useFeedback();
  const call = useCall();
  // Follows the hash, so that nobody prints a code that a colleague has just replaced.
  const current = useRecord(stationCodeHashes, useCompany().org.id).data;
  const poster = useFetched(`poster/${current?.hash}`, () => call(getPoster, {}));

  const replace = useAction(async () => {
    const question = {
      title: t('poster.replaceQuestion'),
      message: t('poster.replaceDetail'),
      confirmLabel: t('poster.replace'),
      destructive: true,
    };
    if (!(await confirm(question))) return;
    await call(replaceStationCode, {});
    toast(t('poster.replaced'));
  });

  const actions = (
    <>
      <Button variant="default" loading={replace.busy} onClick={() => replace.run()}>
        {t('poster.replace')}
      </Button>
      <PrintButton disabled={!poster.data} />
    </>
  );
  return (
    <>
      <Box className="no-print" mb="md">
        <Page title={t('titles.poster')} summary={t('poster.summary')} actions={actions}>
          <Loaded source={poster}>{() => null}</Loaded>
        </Page>
      </Box>
      {poster.data && <PosterSheet poster={poster.data} />}
    </>
  );
};

export default PosterPage;
