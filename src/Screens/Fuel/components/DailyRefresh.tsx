import {useEffect, useEffectEvent} from 'react';
import {day} from '../../../../domain/core/fields';
import {useCompany} from '../../../context/CompanyContext';
import {useDraft} from '../../../hooks/outbox/useDraft';
import {useOnline} from '../../../hooks/useOnline';
import {useStations} from '../../../hooks/fuel/useStations';

/** Saves the stations once a day, so that they are there the first time a driver looks offline. */
const DailyRefresh = (): null => {
  const {today, can} = useCompany();
  const online = useOnline();
  const refreshedOn = useDraft('fuelRefreshedOn', day);
  const due =
    online &&
    can('readOwn', 'fuel') &&
    refreshedOn.value !== undefined &&
    refreshedOn.value !== today;
  // A listener outlives its last watcher by a minute, which is when the changes arrive.
  const begun = useStations(due).data !== undefined && due;
  const note = useEffectEvent(() => refreshedOn.save(today));
  useEffect(() => {
    if (begun) note();
  }, [begun]);
  return null;
};

export default DailyRefresh;
