import {Alert} from '@mantine/core';
import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {day} from '../../../../domain/core/fields';
import {MAX_ROUTES_A_DAY} from '../../../../domain/imports/limits';
import {
  namedIn,
  type RouteRow,
  type RoutesDetails,
} from '../../../../domain/imports/routes/routesFile';
import {useCompany} from '../../../../src/context/CompanyContext';
import {UnmatchedPeople} from '../../../components';
import Problems from '../components/Problems';
import RouteDateField from '../components/RouteDateField';
import RoutesOfDay from '../components/RoutesOfDay';
import type {ReviewProps} from '../importReview';

const RoutesReview = ({reading}: ReviewProps<RouteRow, RoutesDetails>): ReactNode => {
  const {rows, problems, details} = reading;
  const {t} = useTranslation('imports');
  const {today} = useCompany();
  const [typed, setTyped] = useState(details.date ?? today);
  const named = useMemo(() => namedIn(rows), [rows]);
  // A year that is still being typed reads 0002, then 0020.
  const date = typed.startsWith('2') ? day.safeParse(typed).data : undefined;

  if (rows.length > MAX_ROUTES_A_DAY) {
    return <Alert color="danger">{t('routes.tooMany', {max: MAX_ROUTES_A_DAY})}</Alert>;
  }
  return (
    <>
      <RouteDateField details={details} typed={typed} date={date} onChange={setTyped} />
      <Problems problems={problems} />
      <UnmatchedPeople named={named} detail={t('routes.unmatched')} />
      {date && <RoutesOfDay date={date} source={details.source} listed={rows} />}
    </>
  );
};

export default RoutesReview;
