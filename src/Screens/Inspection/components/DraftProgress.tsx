import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {InspectionDraft} from '../../../../domain/fleet/inspectionDraft';
import {isCriticalFailure, SIDES, sidesWithoutPhoto} from '../../../../domain/fleet/inspections';
import {ProgressBar, Text} from '../../../Components';
import {useSpoken} from '../../../hooks/useSpoken';

/** How far the inspection has come, or what stands between it and dispatch. */
const DraftProgress = ({
  draft,
  showGaps,
}: {
  draft: InspectionDraft;
  showGaps: boolean;
}): ReactNode => {
  const {t} = useTranslation('inspection');
  const total = draft.items.length;
  const checked = draft.items.filter(item => item.pass !== null).length;
  const taken = SIDES.length - sidesWithoutPhoto(draft).length;
  const warning = draft.items.some(isCriticalFailure)
    ? t('submit.now')
    : showGaps && checked < total && t('submit.unchecked', {count: total - checked});
  useSpoken(warning || undefined);
  return (
    <>
      <ProgressBar share={(checked + taken) / (total + SIDES.length)} />
      {warning ? (
        <Text variant="caption" color="danger" role="alert" center>
          {warning}
        </Text>
      ) : (
        <Text variant="caption" center>
          {t('submit.progress', {checked, total, taken, sides: SIDES.length})}
        </Text>
      )}
    </>
  );
};

export default DraftProgress;
