import {useInspectionKit} from '../../../hooks/fleet/useInspectionKit';
import {useRouteVans} from '../../../hooks/fleet/useVan';
import {useVanDay} from '../../../hooks/fleet/useVanDay';

/** Saves what an inspection needs while there is signal. Once one is made, the kit rests that day. */
const FetchAhead = (): null => {
  const {loading, due} = useVanDay();
  useRouteVans();
  useInspectionKit(!loading && due === 'pre');
  return null;
};

export default FetchAhead;
