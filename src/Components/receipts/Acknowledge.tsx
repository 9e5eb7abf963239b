import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useReceipts, type Subject} from '../../hooks/outbox/useReceipts';
import {useAction} from '../../hooks/useAction';
import {useFormat} from '../../hooks/useFormat';
import {useOnline} from '../../hooks/useOnline';
import Banner from '../Banner';
import Button from '../Button';

interface Props {
  subject: Subject;
  disabled?: boolean;
  /** For a subject that also takes a signature: it runs in place of saving the receipt. */
  onSign?: () => void;
}

/** The button that acknowledges something, and afterwards the word that it is done. */
const Acknowledge = ({subject, disabled, onSign}: Props): ReactNode => {
  const {t} = useTranslation('documents');
  const format = useFormat();
  const online = useOnline();
  const receipts = useReceipts();
  const receipt = receipts.find(subject);
  const acknowledge = useAction(() => receipts.acknowledge(subject));

  if (!receipt) {
    return (
      <Button
        icon={onSign ? 'create-outline' : 'checkmark'}
        label={t(onSign ? 'receipt.acknowledgeAndSign' : 'receipt.acknowledge')}
        disabled={disabled || receipts.status === 'loading'}
        busy={acknowledge.busy}
        onPress={onSign ?? acknowledge.run}
      />
    );
  }
  const sync = 'syncState' in receipt ? receipt.syncState : 'synced';
  const held = sync === 'failed' || (sync !== 'synced' && !online);
  return (
    <Banner
      tone={sync === 'failed' ? 'caution' : 'success'}
      message={t(receipt.signatureId ? 'receipt.youSigned' : 'receipt.youAcknowledged', {
        when: format.moment(receipt.acknowledgedAt),
      })}
      detail={held ? t(sync === 'failed' ? 'receipt.failed' : 'receipt.queued') : undefined}
    />
  );
};

export default Acknowledge;
