import type {ReactNode} from 'react';
import {useCompany} from '../../../context/CompanyContext';
import {useMyWork} from '../../../hooks/data/useMyWork';
import {useAlerts} from '../../../hooks/weather/useAlerts';
import AlertBanner from './AlertBanner';

const TodayAlerts = (): ReactNode => {
  const {today} = useCompany();
  const alerts = useAlerts(useMyWork().data?.date ?? today);
  return alerts.data?.map(alert => <AlertBanner key={alert.id} alert={alert} />);
};

export default TodayAlerts;
