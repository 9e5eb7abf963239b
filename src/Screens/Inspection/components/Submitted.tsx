import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {isCriticalFailure, type InspectionFields} from '../../../../domain/fleet/inspections';
import {
  Button,
  Card,
  CardHeading,
  IconTile,
  ProgressBar,
  Screen,
  Stack,
  Text,
} from '../../../Components';
import {useOutboxItems} from '../../../hooks/outbox/useOutbox';
import {useOnline} from '../../../hooks/useOnline';
import {useSpoken} from '../../../hooks/useSpoken';
import {useNavigate} from '../../../Navigations/useNavigate';
import {isFailed, isSynced, type Item} from '../../../services/outbox/item';
import {useCallDispatch} from '../hooks/useCallDispatch';

const DELIVERIES = {
  waiting: {icon: 'cloud-offline-outline', tone: 'caution'},
  sending: {icon: 'cloud-upload-outline', tone: 'accent'},
  sent: {icon: 'cloud-done-outline', tone: 'success'},
  failed: {icon: 'alert-circle-outline', tone: 'danger'},
} as const;

function deliveryOf(item: Item | undefined, online: boolean): keyof typeof DELIVERIES {
  if (!item || isSynced(item)) return 'sent';
  if (isFailed(item)) return 'failed';
  return online ? 'sending' : 'waiting';
}

const Submitted = ({inspection}: {inspection: InspectionFields & {id: string}}): ReactNode => {
  const {t} = useTranslation(['inspection', 'common']);
  const navigate = useNavigate();
  const callDispatch = useCallDispatch();
  const item = useOutboxItems().find(({path}) => path.endsWith(inspection.id));
  const delivery = deliveryOf(item, useOnline());
  const unsafe = inspection.items.some(isCriticalFailure);
  const files = item?.files ?? [];
  const outcome = t(unsafe ? 'stop.title' : 'submitted.title');
  useSpoken(outcome);
  return (
    <Screen
      title={t(`phases.${inspection.phase}`)}
      footer={
        <>
          {unsafe && callDispatch && <Button look="danger" icon="call" {...callDispatch} />}
          <Button
            look={unsafe ? 'outline' : 'primary'}
            label={t('common:done')}
            onPress={navigate.back}
          />
        </>
      }>
      <Stack grow gap={24} justify="center">
        <Stack align="center" gap={10} role="alert">
          <IconTile
            icon={unsafe ? 'hand-left' : 'checkmark'}
            tone={unsafe ? 'danger' : 'success'}
            size={80}
            square
          />
          <Text variant="title" role="heading" aria-level={2} center>
            {outcome}
          </Text>
          <Text color="secondary" center>
            {t(unsafe ? 'stop.criticalDefect' : `submitted.${inspection.phase}`)}
          </Text>
        </Stack>
        <Card>
          <Stack aria-live="polite">
            <CardHeading
              {...DELIVERIES[delivery]}
              title={t(`delivery.${delivery}.title`)}
              subtitle={t(`delivery.${delivery}.detail`)}
            />
          </Stack>
          {delivery === 'sending' && (
            <ProgressBar share={files.filter(file => file.sent).length / files.length} />
          )}
        </Card>
      </Stack>
    </Screen>
  );
};

export default Submitted;
