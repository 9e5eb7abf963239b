import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {isCriticalFailure, photosOf, type Inspection} from '../../../domain/fleet/inspections';
import {useFormat} from '../../hooks/useFormat';
import Card from '../Card';
import CardHeading from '../CardHeading';
import Chevron from '../Chevron';
import Pill from '../Pill';
import Stack from '../Stack';

interface Props {
  inspection: Inspection;
  /** Whose it is, or which van's. */
  about: string | undefined;
  /** More pills. */
  children?: ReactNode;
  onPress?(): void;
}

const InspectionCard = ({inspection, about, children, onPress}: Props): ReactNode => {
  const {t} = useTranslation('inspection');
  const format = useFormat();
  const {phase, items, damageMarks, submittedAt} = inspection;
  const failed = items.filter(item => !item.pass).length;
  return (
    <Card onPress={onPress}>
      <Stack row>
        <Stack grow>
          <CardHeading
            icon={phase === 'pre' ? 'sunny-outline' : 'moon-outline'}
            title={t(`phases.${phase}`)}
            subtitle={[format.moment(submittedAt), about].filter(Boolean).join(' · ')}
          />
        </Stack>
        {onPress && <Chevron />}
      </Stack>
      <Stack row wrap gap={6}>
        {failed > 0 ? (
          <Pill
            tone={items.some(isCriticalFailure) ? 'danger' : 'caution'}
            label={t('summary.failed', {count: failed})}
          />
        ) : (
          <Pill tone="success" label={t('summary.passed')} />
        )}
        {damageMarks.length > 0 && (
          <Pill tone="caution" label={t('summary.marks', {count: damageMarks.length})} />
        )}
        <Pill
          icon="camera-outline"
          label={t('summary.photos', {count: photosOf(inspection).length})}
        />
        {children}
      </Stack>
    </Card>
  );
};

export default InspectionCard;
