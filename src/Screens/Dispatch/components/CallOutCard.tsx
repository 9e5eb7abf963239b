import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {codesOf} from '../../../../domain/dispatch/booking';
import {Avatar, Button, Card, Pill, Stack, Text} from '../../../Components';
import {useFormat} from '../../../hooks/useFormat';
import type {DayCallOut} from '../hooks/useCallOuts';
import {useCanChange} from '../hooks/useCanChange';
import UndoButton from './UndoButton';

const CallOutCard = ({callOut, onCover}: {callOut: DayCallOut; onCover(): void}): ReactNode => {
  const {t} = useTranslation('dispatch');
  const format = useFormat();
  const {name, coverName, shift, routes, details} = callOut;
  const changeable = useCanChange()(shift);
  const open = coverName === null;
  const work = codesOf(routes) || t(`duties.${shift.kind}`);
  return (
    <Card label={t('callOut.of', {name})} outline={open ? 'danger' : undefined}>
      <Stack row gap={10} align="flex-start">
        <Avatar name={name} />
        <Stack grow gap={2}>
          <Stack row wrap justify="space-between" gap={4}>
            <Text variant="strong">{name}</Text>
            <Pill
              label={t(open ? 'duties.calledOut' : 'callOut.replaced')}
              tone={open ? 'danger' : 'success'}
            />
          </Stack>
          <Text variant="label" color={open ? 'danger' : 'text'}>
            {open
              ? `${work} · ${format.clock(shift.start)}`
              : t('callOut.coveredBy', {name: coverName})}
          </Text>
          {details && (
            <Text variant="caption">
              {t(`reasons.${details.reason}`)} · {format.moment(details.reportedAt)}
            </Text>
          )}
          {details?.note ? <Text variant="secondary">{details.note}</Text> : null}
        </Stack>
      </Stack>
      {changeable && (
        <Stack row align="stretch">
          <UndoButton
            key={shift.id}
            shift={shift}
            label={t('callOut.undo')}
            consequence={
              open
                ? t('callOut.undoOpen', {name})
                : t('callOut.undoCovered', {name, cover: coverName})
            }
          />
          {open && <Button compact grow={2} label={t('callOut.findCover')} onPress={onCover} />}
        </Stack>
      )}
    </Card>
  );
};

export default CallOutCard;
