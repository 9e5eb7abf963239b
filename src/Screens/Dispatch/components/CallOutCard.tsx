import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {codesOf} from '../../../../domain/dispatch/booking';
import {Button, ButtonRow, Card, CardHeading, Pill, Stack, Text} from '../../../Components';
import {useFormat} from '../../../hooks/useFormat';
import type {DayCallOut} from '../hooks/useCallOuts';
import {useCanChange} from '../hooks/useCanChange';
import UndoButton from './UndoButton';

const CallOutCard = ({
  callOut,
  onCover,
}: {
  callOut: DayCallOut;
  onCover(memberId: string): void;
}): ReactNode => {
  const {t} = useTranslation('dispatch');
  const format = useFormat();
  const {name, coverName, shift, routes, details} = callOut;
  const changeable = useCanChange()(shift);
  const open = coverName === null;
  const work = codesOf(routes) || t(`duties.${shift.kind}`);
  return (
    <Card label={t('callOut.of', {name})} outline={open ? 'danger' : undefined}>
      <CardHeading
        title={name}
        aside={
          <Pill
            label={t(open ? 'duties.calledOut' : 'callOut.replaced')}
            tone={open ? 'danger' : 'success'}
          />
        }
      />
      <Stack gap={2}>
        <Text variant="strong" color={open ? 'danger' : 'text'}>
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
      {changeable && (
        <ButtonRow>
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
          {open && (
            <Button
              compact
              grow={2}
              label={t('callOut.findCover')}
              onPress={() => onCover(shift.memberId)}
            />
          )}
        </ButtonRow>
      )}
    </Card>
  );
};

export default memo(CallOutCard);
