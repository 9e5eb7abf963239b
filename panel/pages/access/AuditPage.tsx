import {Button, Group, NativeSelect, TextInput} from '@mantine/core';
import {useState, type ChangeEvent, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoReceiptOutline} from 'react-icons/io5';
import {auditQuery, type AuditFilter} from '../../../domain/audit/query';
import type {AuditEntry} from '../../../domain/audit/records';
import {compareText} from '../../../domain/core/text';
import {useCompany} from '../../../src/context/CompanyContext';
import {usePagedList} from '../../../src/hooks/data/usePagedList';
import {useFormat} from '../../../src/hooks/useFormat';
import {useWording} from '../../../src/hooks/useWording';
import {resources} from '../../../src/i18n/resources';
import {DataTable, Empty, Loaded, MemberPicker, Page, Status, type Column} from '../../components';

const PAGE_SIZE = 50;
const AUDITED_AREAS = Object.entries(resources.en)
  .filter(([, groups]) => 'audit' in groups)
  .map(([area]) => area);

const AuditPage = (): ReactNode => {
  const {t} = useTranslation('company');
  const {org} = useCompany();
  const wording = useWording();
  const format = useFormat();
  const [filter, setFilter] = useState<AuditFilter>({});
  const entries = usePagedList(auditQuery(filter, org.timezone), PAGE_SIZE);
  const filtered = Object.values(filter).some(Boolean);
  const areaName = (area: string): string => wording(`company:log.areas.${area}`);
  const bind = (name: keyof AuditFilter) => ({
    label: t(`log.${name}`),
    value: filter[name] ?? '',
    onChange: ({target}: ChangeEvent<HTMLInputElement | HTMLSelectElement>) =>
      setFilter({...filter, [name]: target.value}),
  });
  const areas = AUDITED_AREAS.map(value => ({value, label: areaName(value)}));

  const columns: Column<AuditEntry>[] = [
    {title: t('log.what'), cell: ({action, params}) => wording(action, params)},
    {title: t('log.actorId'), width: 220, cell: ({actorName}) => actorName},
    {title: t('log.when'), width: 190, cell: ({updatedAt}) => format.moment(updatedAt)},
    {title: t('log.area'), width: 190, cell: ({area}) => <Status tag label={areaName(area)} />},
  ];
  return (
    <Page title={t('titles.audit')} summary={t('log.summary')}>
      <Group gap="sm" align="flex-end" maw={980}>
        <MemberPicker
          clearable
          flex="3 1 200px"
          label={t('log.actorId')}
          placeholder={t('log.anyone')}
          value={filter.actorId ?? null}
          onChange={actorId => setFilter({...filter, actorId: actorId ?? undefined})}
        />
        <NativeSelect
          {...bind('area')}
          flex="3 1 200px"
          data={[
            {value: '', label: t('log.anyArea')},
            ...areas.sort((a, b) => compareText(a.label, b.label)),
          ]}
        />
        <Group gap="sm" flex="2 1 332px">
          <TextInput {...bind('from')} type="date" flex="1 1 160px" />
          <TextInput {...bind('to')} type="date" flex="1 1 160px" />
        </Group>
        {filtered && (
          <Button variant="subtle" onClick={() => setFilter({})}>
            {t('log.clear')}
          </Button>
        )}
      </Group>
      <Loaded source={entries}>
        {rows => (
          <DataTable
            label={t('titles.audit')}
            columns={columns}
            rows={rows}
            pageSize={PAGE_SIZE}
            view={JSON.stringify(filter)}
            loadMore={entries.loadMore}
            empty={
              <Empty
                Icon={IoReceiptOutline}
                title={t('log.empty')}
                message={t(filtered ? 'log.emptyFiltered' : 'log.emptyDetail')}
              />
            }
          />
        )}
      </Loaded>
    </Page>
  );
};

export default AuditPage;
