import {Anchor, Group, Stack, Title} from '@mantine/core';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Link} from 'react-router';
import {matchesSearch} from '../../../../domain/core/text';
import {statusOf, type CompanyDocument, type Edition} from '../../../../domain/documents/records';
import type {Answer} from '../../../../domain/receipts/rollCall';
import {useFormat} from '../../../../src/hooks/useFormat';
import {DataTable, Filters, Loaded, SearchField, Status, type Column} from '../../../components';
import {useSigners} from '../hooks/useSigners';

const VIEWS = {
  all: () => true,
  missing: ({receipt}: Answer) => !receipt,
  done: ({receipt}: Answer) => Boolean(receipt),
};
type View = keyof typeof VIEWS;

const SignersTable = ({
  document,
  edition,
}: {
  document: CompanyDocument;
  edition: Edition;
}): ReactNode => {
  const {t} = useTranslation(['documents', 'common']);
  const format = useFormat();
  const [search, setSearch] = useState('');
  const [view, setView] = useState<View>('all');
  const stillAsked = edition.version === document.version && !document.archived;
  const columns: Column<Answer>[] = [
    {title: t('panel.person'), cell: ({displayName}) => displayName},
    {
      title: t('panel.status'),
      cell: ({receipt}) => (
        <Status
          tone={receipt ? 'success' : 'caution'}
          label={t(`status.${statusOf(edition, Boolean(receipt))}`)}
        />
      ),
    },
    {title: t('panel.when'), cell: ({receipt}) => receipt && format.moment(receipt.acknowledgedAt)},
    {
      title: t('panel.record'),
      actions: true,
      cell: ({receipt}) =>
        receipt && (
          <Anchor component={Link} to={`/documents/records/${receipt.id}`} size="sm">
            {t('panel.record')}
          </Anchor>
        ),
    },
  ];
  return (
    <Loaded source={useSigners(document.id, edition.version)}>
      {({answers, others, done, total}) => {
        const rows = [...answers, ...others].filter(({receipt}) => receipt || stillAsked);
        return (
          <Stack gap="sm">
            <Group gap="sm">
              <Title order={2} size={16}>
                {stillAsked
                  ? t('progress.fraction', {done, total})
                  : t('panel.recordsKept', {count: rows.length})}
              </Title>
              <SearchField label={t('common:search')} search={search} onSearch={setSearch} />
            </Group>
            {stillAsked && (
              <Filters
                label={t('panel.status')}
                options={(Object.keys(VIEWS) as View[]).map(value => ({
                  value,
                  label: t(`panel.views.${value}`, {total: rows.filter(VIEWS[value]).length}),
                }))}
                value={view}
                onChange={setView}
              />
            )}
            {rows.length > 0 && (
              <DataTable
                label={t('panel.completed')}
                columns={columns}
                view={`${edition.version}/${view}/${search}`}
                rows={rows
                  .filter(VIEWS[stillAsked ? view : 'all'])
                  .filter(({displayName}) => matchesSearch(displayName, search))}
              />
            )}
          </Stack>
        );
      }}
    </Loaded>
  );
};

export default SignersTable;
