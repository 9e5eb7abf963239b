import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {reviewInspection} from '../../../../domain/fleet/callables';
import {inspectionFlags} from '../../../../domain/fleet/inspections';
import {Banner} from '../../../Components';
import {useCompany} from '../../../context/CompanyContext';
import {useCall} from '../../../hooks/data/useCall';
import {useFirst} from '../../../hooks/data/useRecord';
import {useAction} from '../../../hooks/useAction';

const ReviewFlag = ({inspectionId}: {inspectionId: string}): ReactNode => {
  const {t} = useTranslation('inspection');
  const {can} = useCompany();
  const call = useCall();
  const review = useAction((flagId: string) => call(reviewInspection, {flagId}));
  const flag = useFirst(
    can('readAll', 'inspections')
      ? {collection: inspectionFlags, where: [['inspectionId', '==', inspectionId]], limit: 1}
      : null,
  ).data;
  if (!flag) return null;
  if (flag.reviewerName !== null) {
    const detail = t('flag.reviewedBy', {name: flag.reviewerName});
    return <Banner tone="neutral" message={t('flag.title')} detail={detail} />;
  }
  const action = {label: t('flag.review'), onPress: () => review.run(flag.id)};
  return (
    <Banner
      tone="caution"
      message={t('flag.title')}
      detail={t('flag.detail')}
      action={can('writeAll', 'inspections') ? action : undefined}
    />
  );
};

export default ReviewFlag;
