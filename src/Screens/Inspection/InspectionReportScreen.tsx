import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {members} from '../../../domain/access/records';
import {inspections} from '../../../domain/fleet/inspections';
import {
  InspectionCard,
  Loaded,
  numbered,
  Photo,
  PinRow,
  Screen,
  Section,
  SidePhoto,
  SyncPill,
  VanDiagram,
} from '../../Components';
import {useRecord} from '../../hooks/data/useRecord';
import {isUnsent, useMyInspections, type OwnInspection} from '../../hooks/fleet/useMyInspections';
import {useVan} from '../../hooks/fleet/useVan';
import type {ScreenProps} from '../../Navigations/area';
import CheckedItems from './components/CheckedItems';
import PhotoArrivals from './components/PhotoArrivals';
import ReviewFlag from './components/ReviewFlag';
import SideGrid from './components/SideGrid';

const Report = ({inspection}: {inspection: OwnInspection}): ReactNode => {
  const {t} = useTranslation('inspection');
  const {id, phase, items, photos, damageMarks, memberId, vehicleId, vehicleLabel} = inspection;
  const driver = useRecord(members, memberId).data;
  const van = useVan(vehicleId);
  const pins = numbered(damageMarks);
  return (
    <>
      <InspectionCard
        inspection={inspection}
        about={[van?.label ?? vehicleLabel, driver?.displayName].filter(Boolean).join(' · ')}>
        {isUnsent(inspection) && <SyncPill state={inspection.syncState} />}
      </InspectionCard>
      <ReviewFlag inspectionId={id} />
      <PhotoArrivals inspection={inspection} />
      <CheckedItems title={t('report.failed')} items={items.filter(item => !item.pass)} />
      <Section title={t(`photos.${phase}`)}>
        <SideGrid>
          {side => (
            <SidePhoto id={photos[side]} label={t('photos.of', {side: t(`sides.${side}`)})} />
          )}
        </SideGrid>
      </Section>
      <Section title={t(pins.length > 0 ? 'damage.new' : 'report.noDamage')}>
        <VanDiagram pins={pins}>
          {() =>
            pins.map(pin => (
              <PinRow
                key={pin.number}
                pin={pin}
                subtitle={t(`sides.${pin.side}`)}
                trailing={
                  pin.photoId ? (
                    <Photo id={pin.photoId} label={t('damage.closeUp')} style={styles.closeUp} />
                  ) : null
                }
              />
            ))
          }
        </VanDiagram>
      </Section>
      <CheckedItems title={t('report.passed')} items={items.filter(item => item.pass)} />
    </>
  );
};

const InspectionReportScreen = ({route}: ScreenProps<'InspectionReport'>): ReactNode => {
  const {inspectionId} = route.params;
  const {t} = useTranslation('inspection');
  const own = useMyInspections()?.find(inspection => inspection.id === inspectionId);
  const stored = useRecord(inspections, own ? null : inspectionId);
  return (
    <Screen title={t('report.title')}>
      <Loaded source={stored}>
        {record => {
          const inspection = own ?? record;
          return inspection && <Report inspection={inspection} />;
        }}
      </Loaded>
    </Screen>
  );
};

const styles = StyleSheet.create({
  closeUp: {width: 96, height: 72},
});

export default InspectionReportScreen;
