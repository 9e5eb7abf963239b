import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {stintsOf} from '../../../domain/timeclock/hours';
import {Denied, Group, Screen} from '../../Components';
import {useCompany} from '../../context/CompanyContext';
import {useMyClock} from '../../hooks/timeclock/useMyClock';
import {usePunch} from '../../hooks/timeclock/usePunch';
import {useAction} from '../../hooks/useAction';
import ClockActions from './components/ClockActions';
import ClockHero from './components/ClockHero';
import ClockLinks from './components/ClockLinks';
import EntryRow from './components/EntryRow';
import ForgotSheet from './components/ForgotSheet';
import PunchResult from './components/PunchResult';
import ScanRoom from './components/ScanRoom';

const TimeClockScreen = (): ReactNode => {
  const {t} = useTranslation(['timeclock', 'common']);
  const {can, today} = useCompany();
  const {entries, unjudged, state} = useMyClock();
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
  const date = entries.filter(entry => entry.date <= today).at(-1)?.date ?? today;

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
      <ClockLinks />
      <Group title={t(date === today ? 'clock.punchesToday' : 'clock.punchesOf', {date})}>
        {entries
          .filter(entry => entry.date === date)
          .map(entry => (
            <EntryRow key={entry.id} entry={entry} unjudged={unjudged.get(entry.id)} />
          ))}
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
