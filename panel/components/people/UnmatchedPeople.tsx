import {Text} from '@mantine/core';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {nameSuggester, unmatchedAmong, type Named} from '../../../domain/imports/people';
import {useCompany} from '../../../src/context/CompanyContext';
import {usePeople} from '../../hooks/usePeople';
import Attention from '../Attention';
import DataTable from '../tables/DataTable';
import LinkPerson from './LinkPerson';

interface Props {
  /** Everyone whom the file names. Only those who match nobody are shown. */
  named: readonly Named[];
  /** What becomes of their rows meanwhile. */
  detail: string;
  /** Shows only those who are named like someone who has no Transporter ID yet. */
  lookAlikesOnly?: boolean;
}

const UnmatchedPeople = ({named, detail, lookAlikesOnly = false}: Props): ReactNode => {
  const {t} = useTranslation('imports');
  const {can} = useCompany();
  const {data: people} = usePeople();
  const rows = useMemo(() => {
    if (!people) return [];
    const inFile = new Set<string | null>(named.map(one => one.transporterId));
    const candidates = people.filter(
      ({active, transporterId}) =>
        active && (lookAlikesOnly ? !transporterId : !inFile.has(transporterId)),
    );
    const suggest = nameSuggester(candidates);
    return unmatchedAmong(named, people)
      .map(one => ({id: one.transporterId, named: one, candidates, suggested: suggest(one.name)}))
      .filter(row => row.suggested || !lookAlikesOnly)
      .sort((a, b) => Number(!a.suggested) - Number(!b.suggested));
  }, [named, people, lookAlikesOnly]);

  if (rows.length === 0) return null;
  return (
    <Attention
      title={t(lookAlikesOnly ? 'unmatched.lookAlikes' : 'unmatched.title', {count: rows.length})}
      detail={detail}>
      <DataTable
        label={t('unmatched.label')}
        pageSize={5}
        rows={rows}
        columns={[
          {title: t('unmatched.inFile'), cell: row => row.named.name ?? '—'},
          {title: t('fields.transporterId'), cell: row => row.id},
          {
            title: t('unmatched.sameAs'),
            width: 440,
            cell: ({id, ...link}) =>
              can('writeAll', 'members') ? (
                <LinkPerson {...link} />
              ) : (
                <Text size="sm" c="dimmed">
                  {t('unmatched.askManager')}
                </Text>
              ),
          },
        ]}
      />
    </Attention>
  );
};

export default UnmatchedPeople;
