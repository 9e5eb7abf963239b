import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Problem} from '../../../../domain/imports/fileKind';
import {useWording} from '../../../../src/hooks/useWording';
import {Attention, DataTable} from '../../../components';

const Problems = ({problems}: {problems: readonly Problem[]}): ReactNode => {
  const {t} = useTranslation('imports');
  const wording = useWording();
  if (problems.length === 0) return null;
  return (
    <Attention title={t('problems.title', {count: problems.length})} detail={t('problems.detail')}>
      <DataTable
        label={t('problems.label')}
        pageSize={5}
        rows={problems.map((problem, index) => ({...problem, id: String(index)}))}
        columns={[
          {title: t('problems.problem'), cell: ({key, params}) => wording(key, params)},
          {title: t('problems.row'), width: 70, cell: ({row}) => row},
          {title: t('problems.column'), width: 200, cell: ({column}) => column},
        ]}
      />
    </Attention>
  );
};

export default Problems;
