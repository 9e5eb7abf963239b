import {Checkbox, Text} from '@mantine/core';
import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {addDays, weekStartOf} from '../../../../domain/core/time';
import {importedValues} from '../../../../domain/imports/importedValues';
import {partsByPerson} from '../../../../domain/imports/rowLists';
import type {
  RosteredShift,
  ScheduleDetails,
} from '../../../../domain/imports/schedule/scheduleFile';
import {
  importSchedule,
  planSchedule,
  type ShiftEntry,
} from '../../../../domain/imports/schedule/schedulePlan';
import {publishWeek} from '../../../../domain/schedule/callables';
import {datedWithin, indexDays, shiftDrafts} from '../../../../domain/schedule/drafts';
import {shifts} from '../../../../domain/schedule/shifts';
import {standingTimeOffQuery} from '../../../../domain/schedule/timeOff';
import {useCompany} from '../../../../src/context/CompanyContext';
import {useCall} from '../../../../src/hooks/data/useCall';
import {useList} from '../../../../src/hooks/data/useList';
import {useFormat} from '../../../../src/hooks/useFormat';
import {combine} from '../../../../src/lib/loadable';
import {Loaded, UnmatchedPeople} from '../../../components';
import {usePeople} from '../../../hooks/usePeople';
import ConfirmImport from '../components/ConfirmImport';
import PlanTable, {type PlanColumn} from '../components/PlanTable';
import Problems from '../components/Problems';
import type {ReviewProps, RunImport} from '../importReview';
import {sendInParts} from '../sendInParts';

const ScheduleReview = ({reading}: ReviewProps<RosteredShift, ScheduleDetails>): ReactNode => {
  const {firstDay, lastDay, planned} = reading.details;
  const {t} = useTranslation(['imports', 'schedule']);
  const {org} = useCompany();
  const format = useFormat();
  const call = useCall();
  const [withPlanned, setWithPlanned] = useState(false);
  const [publish, setPublish] = useState(false);
  const [replaceEdits, setReplaceEdits] = useState(false);
  const rows = useMemo(
    () => (withPlanned ? [...reading.rows, ...planned] : reading.rows),
    [reading.rows, planned, withPlanned],
  );
  const span = {start: firstDay, end: lastDay};
  const where = datedWithin(span);
  const records = combine({
    people: usePeople(),
    shifts: useList({collection: shifts, where}),
    drafts: useList({collection: shiftDrafts, where}),
    timeOff: useList(standingTimeOffQuery(span)),
    imported: useList({collection: importedValues, where: [['kind', '==', 'schedule'], ...where]}),
  });

  const columns: PlanColumn<RosteredShift>[] = [
    {title: t('fields.name'), text: shift => shift.name ?? shift.transporterId, wraps: true},
    {title: t('fields.date'), text: shift => format.day(shift.date)},
    {title: t('fields.hours'), text: ({start, end}) => [start, end].map(format.clock).join(' – ')},
    {title: t('fields.shift'), text: shift => t(`schedule:kinds.${shift.kind}`)},
  ];

  async function publishSpan(): Promise<string> {
    let [count, heldBack] = [0, 0];
    for (let weekStart = firstDay; weekStart <= lastDay; weekStart = addDays(weekStart, 7)) {
      const {published, skipped} = await call(publishWeek, {weekStart});
      count += published;
      heldBack += skipped.length;
    }
    const published = t('schedule.published', {count});
    return heldBack > 0 ? `${published} ${t('schedule.heldBack', {count: heldBack})}` : published;
  }

  const run: RunImport = async showProgress => {
    const tally = await sendInParts(
      partsByPerson(rows),
      part => call(importSchedule, {rows: part, replaceEdits}),
      showProgress,
    );
    const state = publish ? await publishSpan() : t('schedule.drafted');
    return {
      message: `${t('schedule.done', tally)} ${state}`,
      next: {
        label: t(publish ? 'schedule.open' : 'schedule.review'),
        to: `/schedule?week=${weekStartOf(addDays(firstDay, 3), org.weekStart)}`,
      },
    };
  };

  function preview(entries: ShiftEntry[], drafts: readonly {id: string}[]): ReactNode {
    const inFile = new Set(entries.map(entry => entry.id));
    const count = drafts.filter(draft => !inFile.has(draft.id)).length;
    return (
      <>
        <PlanTable
          label={t('titles.schedule')}
          entries={entries}
          columns={columns}
          replaceEdits={replaceEdits}
          onReplaceEdits={setReplaceEdits}
        />
        <ConfirmImport
          label={t(publish ? 'schedule.confirmAndPublish' : 'schedule.confirm')}
          disabled={rows.length === 0}
          run={run}>
          <Checkbox
            c="var(--text)"
            label={t('schedule.publish')}
            description={
              count > 0 ? t('schedule.otherDrafts', {count}) : t('schedule.publishDetail')
            }
            checked={publish}
            onChange={event => setPublish(event.currentTarget.checked)}
          />
        </ConfirmImport>
      </>
    );
  }

  return (
    <>
      <Text fw={700}>
        {format.day(firstDay, 'date')} – {format.day(lastDay, 'withYear')}
      </Text>
      {planned.length > 0 && (
        <Checkbox
          label={t('schedule.withPlanned', {count: planned.length})}
          description={t('schedule.withPlannedDetail')}
          checked={withPlanned}
          onChange={event => setWithPlanned(event.currentTarget.checked)}
        />
      )}
      <Problems problems={reading.problems} />
      <UnmatchedPeople named={rows} detail={t('schedule.unmatched')} />
      <Loaded source={records}>
        {data => {
          const dayOf = indexDays({...data, members: data.people});
          return preview(planSchedule({rows, replaceEdits}, {...data, dayOf}), data.drafts);
        }}
      </Loaded>
    </>
  );
};

export default ScheduleReview;
