import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {assignVan} from '../../../../domain/dispatch/callables';
import {routes, type Route} from '../../../../domain/dispatch/routes';
import {spareVanFor} from '../../../../domain/dispatch/spareVan';
import type {Vehicle} from '../../../../domain/fleet/vehicles';
import {Button, Card, CardHeading, Text} from '../../../Components';
import {useCompany} from '../../../context/CompanyContext';
import {useFeedback} from '../../../context/FeedbackContext';
import {useCall} from '../../../hooks/data/useCall';
import {useVehicles} from '../../../hooks/data/useDirectory';
import {useList} from '../../../hooks/data/useList';
import {useAction} from '../../../hooks/useAction';
import {useFormat} from '../../../hooks/useFormat';

const Swap = ({route}: {route: Route}): ReactNode => {
  const {t} = useTranslation('fleet');
  const {toast} = useFeedback();
  const call = useCall();
  const vans = useVehicles().data;
  const day = useList({collection: routes, where: [['date', '==', route.date]], byChange: true});
  const swap = useAction(async (van: Vehicle) => {
    await call(assignVan, {routeId: route.id, replacing: route.vehicleId, vehicleId: van.id});
    toast(t('swap.done', {code: route.code, van: van.label}));
  });
  if (!vans || !day.data) return null;
  const spare = spareVanFor(route, day.data, vans);
  if (!spare) return <Text>{t('swap.noSpare')}</Text>;
  return (
    <>
      <Text>{t('swap.spare', {van: [spare.label, spare.type].filter(Boolean).join(' · ')})}</Text>
      <Button
        icon="swap-horizontal"
        label={t('swap.action', {van: spare.label})}
        busy={swap.busy}
        onPress={() => swap.run(spare)}
      />
    </>
  );
};

/** The routes that still count on a van that can't be driven. */
const StrandedRoutes = ({van}: {van: Vehicle}): ReactNode => {
  const {t} = useTranslation('fleet');
  const {today, can} = useCompany();
  const format = useFormat();
  const stranded = useList({
    collection: routes,
    where: [
      ['vehicleId', '==', van.id],
      ['date', '>=', today],
    ],
  });
  return stranded.data?.map(route => (
    <Card key={route.id} outline="danger">
      <CardHeading
        icon="navigate-outline"
        tone="danger"
        title={t('notices.routeNeedsVan.title', {code: route.code})}
        subtitle={format.day(route.date)}
      />
      {can('writeAll', 'dispatch') && <Swap route={route} />}
    </Card>
  ));
};

export default StrandedRoutes;
