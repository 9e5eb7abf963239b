import {Text} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Receipt} from '../../../../domain/receipts/records';
import {useCompany} from '../../../../src/context/CompanyContext';
import {useRecordFacts} from '../../../../src/hooks/documents/useRecordFacts';
import {Card, Facts, StoredImage} from '../../../components';

const ReceiptCard = ({receipt, name}: {receipt: Receipt; name: string}): ReactNode => {
  const {t} = useTranslation('documents');
  const {timezone} = useCompany().org;
  const {signatureId} = receipt;
  return (
    <div style={{breakInside: 'avoid'}}>
      <Card title={t(signatureId ? 'panel.signature' : 'panel.acknowledgement')}>
        {signatureId && (
          <StoredImage id={signatureId} label={t('record.signatureOf', {name})} height={140} />
        )}
        <Facts facts={useRecordFacts(receipt, name)} />
        <Text size="xs" c="dimmed">
          {t('panel.timezone', {timezone})}
        </Text>
      </Card>
    </div>
  );
};

export default ReceiptCard;
