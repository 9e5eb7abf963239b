import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {phones} from '../../../../domain/access/records';
import {importedValues} from '../../../../domain/imports/importedValues';
import type {RosterRow} from '../../../../domain/imports/roster/rosterFile';
import {
  importRoster,
  planRoster,
  type RosterEntry,
} from '../../../../domain/imports/roster/rosterPlan';
import {partsByPerson} from '../../../../domain/imports/rowLists';
import {useCompany} from '../../../../src/context/CompanyContext';
import {useCall} from '../../../../src/hooks/data/useCall';
import {useList} from '../../../../src/hooks/data/useList';
import {formatPhone} from '../../../../src/i18n/format';
import {combine} from '../../../../src/lib/loadable';
import {Loaded, UnmatchedPeople} from '../../../components';
import {usePeople} from '../../../hooks/usePeople';
import ConfirmImport from '../components/ConfirmImport';
import ConfirmList from '../components/ConfirmList';
import PlanTable, {type PlanColumn} from '../components/PlanTable';
import Problems from '../components/Problems';
import type {ReviewProps, RunImport} from '../importReview';
import {sendInParts} from '../sendInParts';

const RosterReview = ({reading: {rows, problems}}: ReviewProps<RosterRow>): ReactNode => {
  const {t} = useTranslation('imports');
  const {me: actor} = useCompany();
  const call = useCall();
  const [confirmed, setConfirmed] = useState<string[]>([]);
  const [replaceEdits, setReplaceEdits] = useState(false);
  const records = combine({
    people: usePeople(),
    phones: useList({collection: phones, where: [['hidden', '==', false]]}),
    imported: useList({collection: importedValues, where: [['kind', '==', 'roster']]}),
  });

  const columns: PlanColumn<RosterRow>[] = [
    {title: t('fields.name'), text: row => row.name, wraps: true},
    {title: t('fields.transporterId'), text: row => row.transporterId},
    {title: t('fields.email'), text: row => row.email},
    {title: t('fields.phone'), text: row => formatPhone(row.phone)},
    {title: t('fields.qualifications'), text: row => row.qualifications?.join(', '), wraps: true},
    {title: t('fields.status'), text: row => t(row.active ? 'roster.active' : 'roster.inactive')},
  ];

  const run: RunImport = async showProgress => {
    const tally = await sendInParts(
      partsByPerson(rows),
      part => call(importRoster, {rows: part, confirmed, replaceEdits}),
      showProgress,
    );
    const label = t(tally.new > 0 ? 'roster.invite' : 'roster.open');
    return {message: t('roster.done', tally), next: {label, to: '/people'}};
  };

  const preview = (entries: RosterEntry[]): ReactNode => (
    <>
      <UnmatchedPeople
        named={entries.flatMap(({outcome, after}) => (outcome === 'new' ? after : []))}
        detail={t('roster.lookAlikes')}
        lookAlikesOnly
      />
      {(['deactivate', 'rehire'] as const).map(step => {
        const items = entries
          .filter(({toConfirm}) => toConfirm === step)
          .map(({id, after: {name, email}}) => ({
            id,
            label: t(`roster.${step}.item`, {name}),
            description: email,
          }));
        return (
          <ConfirmList
            key={step}
            title={t(`roster.${step}.title`, {count: items.length})}
            detail={t(`roster.${step}.detail`)}
            items={items}
            confirmed={confirmed}
            onChange={setConfirmed}
          />
        );
      })}
      <PlanTable
        label={t('titles.roster')}
        entries={entries}
        columns={columns}
        replaceEdits={replaceEdits}
        onReplaceEdits={setReplaceEdits}
      />
      <ConfirmImport label={t('roster.confirm')} disabled={rows.length === 0} run={run}>
        {t('roster.footnote')}
      </ConfirmImport>
    </>
  );

  return (
    <>
      <Problems problems={problems} />
      <Loaded source={records}>
        {data => preview(planRoster({rows, confirmed, replaceEdits}, {...data, actor}))}
      </Loaded>
    </>
  );
};

export default RosterReview;
