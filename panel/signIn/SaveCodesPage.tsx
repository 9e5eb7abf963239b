import {Alert, Button, SimpleGrid, Text} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../src/context/ServicesContext';
import {useSecret} from '../../src/hooks/account/useSecret';
import {PrintButton} from '../components';
import Awaited from './Awaited';
import CopyText from './CopyText';
import Doorway from './Doorway';

const SaveCodesPage = ({issue}: {issue(): Promise<string[]>}): ReactNode => {
  const {t} = useTranslation(['access', 'common']);
  const {prompt} = useServices().session;
  const {value: codes, failure} = useSecret(issue);
  return (
    <Doorway title={t('codes.title')} summary={t('codes.why')}>
      {codes ? (
        <>
          <SimpleGrid cols={2} spacing={8} role="list" aria-label={t('codes.list')}>
            {codes.map(code => (
              <Text
                key={code}
                role="listitem"
                ff="monospace"
                fw={600}
                fz={{base: 14, xs: 16}}
                lts={{xs: 1}}
                ta="center"
                py={8}
                bdrs={8}
                bg="var(--accentTint)">
                {code}
              </Text>
            ))}
          </SimpleGrid>
          <Alert color="caution" role="note">
            {t('codes.once')}
          </Alert>
          <SimpleGrid cols={{base: 1, xs: 2}} spacing={8} className="no-print">
            <CopyText label={t('codes.copy')} text={codes.join('\n')} />
            <PrintButton variant="default" />
          </SimpleGrid>
        </>
      ) : (
        <Awaited failure={failure} />
      )}
      {(codes ?? failure) && (
        <Button
          size="md"
          variant={codes ? 'filled' : 'default'}
          className="no-print"
          onClick={() => prompt.set(null)}>
          {t(codes ? 'codes.saved' : 'common:cancel')}
        </Button>
      )}
    </Doorway>
  );
};

export default SaveCodesPage;
