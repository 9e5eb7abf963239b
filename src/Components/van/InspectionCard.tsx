import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {isCriticalFailure, photosOf, type Inspection} from '../../../domain/fleet/inspections';
import {useFormat} from '../../hooks/useFormat';
import Card from '../Card';
import Icon from '../Icon';
import IconTile from '../IconTile';
import Pill from '../Pill';
import Stack from '../Stack';
import Text from '../Text';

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
      <Stack row gap={12}>
        <IconTile icon={phase === 'pre' ? 'sunny-outline' : 'moon-outline'} square />
        <Stack grow gap={0}>
          <Text variant="strong">{t(`phases.${phase}`)}</Text>
          <Text variant="secondary">
            {[format.moment(submittedAt), about].filter(Boolean).join(' · ')}
          </Text>
        </Stack>
        {onPress && <Icon name="chevron-forward" size={16} color="secondary" />}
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
