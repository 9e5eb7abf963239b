import {SimpleGrid} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {LEVELS} from '../../../domain/access/permissions';
import {permissions} from '../../../domain/access/records';
import {useList} from '../../../src/hooks/data/useList';
import {Card, Loaded, Page, TwoLines} from '../../components';
import PermissionGrid from './components/PermissionGrid';

const Legend = (): ReactNode => {
  const {t} = useTranslation('company');
  return (
    <Card>
      <SimpleGrid cols={{base: 1, xs: 2, md: LEVELS.length}} verticalSpacing="xs">
        {LEVELS.map(level => (
          <TwoLines
            key={level}
            main={t(`levels.${level}.name`)}
            below={t(`levels.${level}.detail`)}
          />
        ))}
      </SimpleGrid>
    </Card>
  );
};

const PermissionsPage = (): ReactNode => {
  const {t} = useTranslation('company');
  return (
    <Page title={t('titles.permissions')} summary={t('permissions.summary')}>
      <Legend />
      <Loaded source={useList({collection: permissions})}>
        {grid => <PermissionGrid grid={grid} />}
      </Loaded>
    </Page>
  );
};

export default PermissionsPage;
