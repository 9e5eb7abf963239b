import {Box} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useInspectionKit} from '../../../src/hooks/fleet/useInspectionKit';
import {Loaded, Page} from '../../components';
import ChecklistEditor from './components/ChecklistEditor';

const ChecklistPage = (): ReactNode => {
  const {t} = useTranslation('fleet');
  return (
    <Page title={t('titles.checklist')} summary={t('checklist.summary')}>
      <Box maw={760}>
        <Loaded source={useInspectionKit()}>
          {({checklist}) => <ChecklistEditor saved={checklist} />}
        </Loaded>
      </Box>
    </Page>
  );
};

export default ChecklistPage;
