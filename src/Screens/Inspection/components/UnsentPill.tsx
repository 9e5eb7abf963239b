import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pill} from '../../../Components';
import {isUnsent, type OwnInspection} from '../../../hooks/fleet/useMyInspections';

const UnsentPill = ({inspection}: {inspection: OwnInspection}): ReactNode => {
  const {t} = useTranslation();
  return (
    isUnsent(inspection) && (
      <Pill
        icon="cloud-upload-outline"
        tone={inspection.syncState === 'failed' ? 'danger' : 'accent'}
        label={t(`syncStates.${inspection.syncState}`)}
      />
    )
  );
};

export default UnsentPill;
