import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {files} from '../../../../domain/files/records';
import {inspections, photosOf} from '../../../../domain/fleet/inspections';
import {Card, ProgressBar, Text} from '../../../Components';
import {useList} from '../../../hooks/data/useList';
import {isUnsent, type OwnInspection} from '../../../hooks/fleet/useMyInspections';

/** How many photos have reached the server, for as long as some have not. */
const PhotoArrivals = ({inspection}: {inspection: OwnInspection}): ReactNode => {
  const {t} = useTranslation('inspection');
  const count = photosOf(inspection).length;
  const awaited = count > 0 && !isUnsent(inspection);
  const {data} = useList(
    awaited
      ? {
          collection: files,
          where: [
            ['parentType', '==', inspections.name],
            ['parentId', '==', inspection.id],
            ['ownerUid', '==', inspection.ownerUid],
            ['remotePath', '==', null],
          ],
          limit: count,
        }
      : null,
  );
  if (!data?.length) return null;
  const arrived = count - data.length;
  return (
    <Card tint="accent">
      <Text variant="label" color="accent" aria-live="polite">
        {t('report.arrived', {arrived, count})}
      </Text>
      <ProgressBar share={arrived / count} />
    </Card>
  );
};

export default PhotoArrivals;
