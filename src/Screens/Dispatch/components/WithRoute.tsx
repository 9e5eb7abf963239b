import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {RouteStatus} from '../../../../domain/dispatch/readiness';
import {EmptyState, Loaded, Screen} from '../../../Components';
import {useDay, type Day} from '../../../hooks/dispatch/useDay';

interface Props {
  date: string;
  routeId: string;
  children(status: RouteStatus, day: Day): ReactNode;
}

/** A route's screen once the route is there, and until then a screen that says why it isn't. */
const WithRoute = ({date, routeId, children}: Props): ReactNode => {
  const {t} = useTranslation('dispatch');
  const day = useDay(date);
  const status = day.data?.statuses.find(each => each.id === routeId);
  if (day.data && status) return children(status, day.data);
  return (
    <Screen title={t('fields.route')}>
      <Loaded source={day}>
        {() => (
          <EmptyState
            icon="trash-outline"
            tone="neutral"
            title={t('remove.gone')}
            message={t('remove.goneDetail')}
          />
        )}
      </Loaded>
    </Screen>
  );
};

export default WithRoute;
