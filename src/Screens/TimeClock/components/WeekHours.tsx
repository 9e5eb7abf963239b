import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {groupBy} from '../../../../domain/core/lists';
import {weekStartOf} from '../../../../domain/core/time';
import {exceptionsOf} from '../../../../domain/timeclock/exceptions';
import {totalsOf} from '../../../../domain/timeclock/hours';
import {entriesOfWeek} from '../../../../domain/timeclock/timecards';
import {Banner, EmptyState, Group, Loaded, Section, Text} from '../../../Components';
import {useCompany} from '../../../context/CompanyContext';
import {useEntryText} from '../../../hooks/timeclock/useEntryText';
import {useHours} from '../../../hooks/timeclock/useHours';
import {useFormat} from '../../../hooks/useFormat';
import {useNow} from '../../../hooks/useNow';
import EntryRow from './EntryRow';
import ExceptionBanner from './ExceptionBanner';
import RefusedPunches from './RefusedPunches';
import WeekSummary from './WeekSummary';

/** One person's punches and totals, opening on the week of `date`. */
const WeekHours = ({memberId, date}: {memberId: string; date: string}): ReactNode => {
  const {t} = useTranslation('timeclock');
  const {org, me} = useCompany();
  const format = useFormat();
  const text = useEntryText();
  const [weekStart, setWeekStart] = useState(weekStartOf(date, org.weekStart));
  const hours = useHours(memberId, weekStart);
  const entries = entriesOfWeek(hours.entries, weekStart);
  const exceptions = exceptionsOf(entries, useNow());
  const approval = hours.cards.find(card => card.weekStart === weekStart)?.approval;
  const days = [...groupBy(entries, entry => entry.date)].reverse();

  return (
    <>
      <WeekSummary
        weekStart={weekStart}
        entries={entries}
        whole={hours.stored.status === 'ready'}
        onChange={setWeekStart}
      />
      {memberId === me.id && <RefusedPunches />}
      {approval && (
        <Banner
          tone="success"
          icon="lock-closed"
          message={t('approvedBy', {name: approval.byName, moment: format.moment(approval.at)})}
        />
      )}
      {days.map(([day, ofDay]) => (
        <Section
          key={day}
          title={format.day(day)}
          aside={<Text variant="strong">{text.hours(totalsOf(ofDay).worked)}</Text>}>
          {exceptions
            .filter(({entry, kind}) => entry.date === day && kind !== 'rejected')
            .map(exception => (
              <ExceptionBanner
                key={exception.kind + exception.entry.id}
                exception={exception}
                hours={hours}
              />
            ))}
          <Group>
            {ofDay.map(entry => (
              <EntryRow key={entry.id} entry={entry} unjudged={hours.unjudged.get(entry.id)} />
            ))}
          </Group>
        </Section>
      ))}
      <Loaded source={hours.stored}>
        {() =>
          days.length === 0 && (
            <EmptyState
              icon="time-outline"
              title={t('hours.empty')}
              message={t('hours.emptyDetail')}
            />
          )
        }
      </Loaded>
    </>
  );
};

export default WeekHours;
