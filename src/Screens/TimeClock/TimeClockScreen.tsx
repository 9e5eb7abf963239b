import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {stintsOf} from '../../../domain/timeclock/hours';
import {Denied, Group, Row, Screen} from '../../Components';
import {useCompany} from '../../context/CompanyContext';
import {useMyClock} from '../../hooks/timeclock/useMyClock';
import {usePunch} from '../../hooks/timeclock/usePunch';
import {useEntryText} from '../../hooks/timeclock/useEntryText';
import {useAction} from '../../hooks/useAction';
import {useNavigate} from '../../Navigations/useNavigate';
import ClockActions from './components/ClockActions';
import ClockHero from './components/ClockHero';
import EntryRow from './components/EntryRow';
import ForgotSheet from './components/ForgotSheet';
import PunchResult from './components/PunchResult';
import ScanRoom from './components/ScanRoom';

const TimeClockScreen = (): ReactNode => {
  const {t} = useTranslation(['timeclock', 'common']);
  const {can, today} = useCompany();
  const navigate = useNavigate();
  const text = useEntryText();
  const {entries, unjudged, state, workedThisWeek} = useMyClock();
  const punch = usePunch();
  const [open, setOpen] = useState<'in' | 'out' | 'forgot'>();
  const [resultId, setResultId] = useState<string>();
  useFocusEffect(useCallback(() => () => setResultId(undefined), []));

  const close = (): void => setOpen(undefined);
  const meal = useAction(async (type: 'mealStart' | 'mealEnd') => setResultId(await punch({type})));
  const result = entries.find(entry => entry.id === resultId);
  const unfinished = stintsOf(entries)
    .filter(stint => !stint.out)
    .at(-1);
  const date = state.phase === 'in' || state.phase === 'meal' ? state.stint.in.date : today;

  if (!can('writeOwn', 'timeClock')) {
    return (
      <Screen title={t('common:tabs.TimeClock')}>
        <Denied />
      </Screen>
    );
  }
  return (
    <Screen title={t('common:tabs.TimeClock')}>
      {result && (
        <PunchResult
          key={result.id}
          entry={result}
          confirmed={!unjudged.has(result.id)}
          onForgot={unfinished && (() => setOpen('forgot'))}
        />
      )}
      <ClockHero />
      <ClockActions
        phase={state.phase}
        onScan={setOpen}
        onMeal={meal.run}
        onForgot={result?.verdict === 'alreadyIn' ? undefined : () => setOpen('forgot')}
      />
      <Group title={t('clock.punches')}>
        {entries
          .filter(entry => entry.date === date)
          .map(entry => (
            <EntryRow key={entry.id} entry={entry} unjudged={unjudged.get(entry.id)} />
          ))}
      </Group>
      <Group>
        <Row
          icon="time-outline"
          tone="success"
          title={t('titles.myHours')}
          subtitle={t('clock.thisWeek', {hours: text.hours(workedThisWeek)})}
          onPress={() => navigate.to('MyHours')}
        />
      </Group>
      {(open === 'in' || open === 'out') && (
        <ScanRoom
          title={t(`actions.${open}`)}
          onClose={close}
          onCode={async qrValue => {
            setResultId(await punch({type: open, qrValue}));
            close();
          }}
        />
      )}
      {open === 'forgot' && unfinished && (
        <ForgotSheet stint={unfinished} entries={entries} onClose={close} />
      )}
    </Screen>
  );
};

export default TimeClockScreen;
