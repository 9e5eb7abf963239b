import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {compareText} from '../../../../domain/core/text';
import {addDays} from '../../../../domain/core/time';
import {isCalledOut, isOver} from '../../../../domain/dispatch/callOuts';
import {Button, Card, CardHeading, Stack} from '../../../Components';
import {useCompany} from '../../../context/CompanyContext';
import {useMyWork} from '../../../hooks/data/useMyWork';
import {useNow} from '../../../hooks/useNow';
import {useRouteSeen} from '../hooks/useRouteSeen';
import MyCallOutSheet from './MyCallOutSheet';
import UndoButton from './UndoButton';

/** On Today: call out of today's or tomorrow's shift, and follow or undo it. */
const MyCallOut = (): ReactNode => {
  const {t} = useTranslation('dispatch');
  const {org, today} = useCompany();
  const now = useNow();
  const work = useMyWork().data;
  const [choices, setChoices] = useState<string[]>();
  useRouteSeen(work && !isCalledOut(work.shift) ? work.routes : []);

  const near = (work?.coming.shifts ?? [])
    .filter(shift => shift.date <= addDays(today, 1) && !isOver(shift, now, org.timezone))
    .sort((a, b) => compareText(a.date, b.date));
  const dates = near.filter(shift => shift.status === 'scheduled').map(shift => shift.date);

  return (
    <>
      {near.filter(isCalledOut).map(shift => (
        <Card key={shift.id}>
          <CardHeading
            icon={shift.replacedById ? 'checkmark-done' : 'hourglass-outline'}
            tone={shift.replacedById ? 'success' : 'caution'}
            title={t('mine.calledOut', {date: shift.date})}
            subtitle={t(shift.replacedById ? 'mine.covered' : 'mine.open')}
          />
          {!shift.replacedById && (
            <Stack row>
              <UndoButton
                shift={shift}
                label={t('mine.undo')}
                consequence={t('mine.undoMessage', {date: shift.date, start: shift.start})}
              />
            </Stack>
          )}
        </Card>
      ))}
      {dates.length > 0 && (
        <Button
          look="quiet"
          compact
          icon="medkit-outline"
          label={t('mine.start')}
          onPress={() => setChoices(dates)}
        />
      )}
      {choices && <MyCallOutSheet dates={choices} onClose={() => setChoices(undefined)} />}
    </>
  );
};

export default MyCallOut;
