import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {nearestFirst} from '../../../domain/fuel/nearby';
import type {FuelStation} from '../../../domain/fuel/stations';
import {Denied, EmptyState, List, Loaded, Screen} from '../../Components';
import {useCompany} from '../../context/CompanyContext';
import {useStations} from '../../hooks/fuel/useStations';
import MapCard from './components/MapCard';
import PositionBanner from './components/PositionBanner';
import StationCard from './components/StationCard';
import {usePosition} from './hooks/usePosition';

/** Apart from the screen, so that location is asked for only when there is something to sort. */
const Nearby = ({stations}: {stations: FuelStation[]}): ReactNode => {
  const position = usePosition();
  const sorted = nearestFirst(stations, position.here);
  return (
    <List
      items={sorted}
      header={
        <>
          <PositionBanner {...position} />
          <MapCard {...position} stations={sorted} />
        </>
      }
      renderItem={station => <StationCard station={station} />}
    />
  );
};

const FuelStationsScreen = (): ReactNode => {
  const {t} = useTranslation('fuel');
  const {can} = useCompany();
  const allowed = can('readOwn', 'fuel');
  const source = useStations(allowed);
  return (
    <Screen title={t('titles.stations')} scroll={false}>
      {allowed ? (
        <Loaded source={source}>
          {stations =>
            stations.some(station => station.approved) ? (
              <Nearby stations={stations} />
            ) : (
              <EmptyState
                icon="speedometer-outline"
                title={t('empty')}
                message={t(can('writeAll', 'fuel') ? 'emptyForEditors' : 'emptyDetail')}
              />
            )
          }
        </Loaded>
      ) : (
        <Denied />
      )}
    </Screen>
  );
};

export default FuelStationsScreen;
