import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {compareText} from '../../../../domain/core/text';
import {isWorking} from '../../../../domain/schedule/shifts';
import {Card, EmptyState, Hero, Stack, Text} from '../../../Components';
import type {MyWork} from '../../../hooks/data/useMyWork';
import {useFormat} from '../../../hooks/useFormat';
import RouteHero from './RouteHero';

const Assignment = ({work: {date, shift, routes, coming}}: {work: MyWork}): ReactNode => {
  const {t} = useTranslation('home');
  const format = useFormat();
  const calledOut = shift !== null && !isWorking(shift);

  if (routes.length > 0 && !calledOut)
    return routes.map(route => <RouteHero key={route.id} route={route} />);

  if (shift && !calledOut) {
    return (
      <Hero>
        <Text variant="label" color="onFill">
          {format.day(date, 'long')}
        </Text>
        <Stack gap={2}>
          <Text variant="title" color="onFill">
            {t(`shift.${shift.kind}.title`)}
          </Text>
          <Text variant="section" color="onFill">
            {format.clock(shift.start)} – {format.clock(shift.end)}
          </Text>
        </Stack>
        <Text color="onFill">{t(`shift.${shift.kind}.detail`)}</Text>
      </Hero>
    );
  }

  const [next] = coming.shifts
    .filter(each => each.date > date && isWorking(each))
    .sort((a, b) => compareText(a.date, b.date));
  return (
    <Card>
      <EmptyState
        icon={calledOut ? 'medkit-outline' : 'cafe-outline'}
        title={t(calledOut ? 'calledOut' : 'noShift')}
        message={
          next ? t('nextShift', {date: next.date, start: next.start}) : t('nothingScheduled')
        }
      />
    </Card>
  );
};

export default Assignment;
