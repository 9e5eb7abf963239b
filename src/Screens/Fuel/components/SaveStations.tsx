import {useCompany} from '../../../context/CompanyContext';
import {useStations} from '../../../hooks/fuel/useStations';

/** Fetches the stations ahead, so that they are there the first time a driver looks offline. */
const SaveStations = (): null => {
  useStations(useCompany().can('readOwn', 'fuel'));
  return null;
};

export default SaveStations;
