import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoPodiumOutline} from 'react-icons/io5';
import {useCompany} from '../../../../src/context/CompanyContext';
import type {Loadable} from '../../../../src/lib/loadable';
import {Card, Empty, ImportButton, Loaded} from '../../../components';

/** Stands in for a page while the weeks load, and when there are none. */
const NoWeeks = ({weeks}: {weeks: Loadable<unknown>}): ReactNode => {
  const {t} = useTranslation('scores');
  const imports = useCompany().can('writeAll', 'scores');
  return (
    <Loaded source={weeks}>
      {() => (
        <Card>
          <Empty
            Icon={IoPodiumOutline}
            title={t('team.empty')}
            message={t(imports ? 'team.emptyInPanel' : 'team.emptyForReaders')}>
            {imports && <ImportButton main label={t('team.import')} />}
          </Empty>
        </Card>
      )}
    </Loaded>
  );
};

export default NoWeeks;
