import {Button} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoPodiumOutline} from 'react-icons/io5';
import {Link} from 'react-router';
import {useCompany} from '../../../../src/context/CompanyContext';
import type {Loadable} from '../../../../src/lib/loadable';
import {Empty, Loaded} from '../../../components';

/** Stands in for a page while the weeks load, and when there are none. */
const NoWeeks = ({weeks}: {weeks: Loadable<unknown>}): ReactNode => {
  const {t} = useTranslation('scores');
  const imports = useCompany().can('writeAll', 'scores');
  return (
    <Loaded source={weeks}>
      {() => (
        <Empty Icon={IoPodiumOutline} title={t('team.empty')} message={t('team.emptyDetail')}>
          {imports && (
            <Button component={Link} to="/import">
              {t('team.import')}
            </Button>
          )}
        </Empty>
      )}
    </Loaded>
  );
};

export default NoWeeks;
