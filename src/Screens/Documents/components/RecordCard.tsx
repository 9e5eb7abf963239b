import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Receipt} from '../../../../domain/receipts/records';
import {Button, Card, Facts, Pill, Section} from '../../../Components';
import {useCompany} from '../../../context/CompanyContext';
import {useRecordFacts} from '../../../hooks/documents/useRecordFacts';
import {useNavigate} from '../../../Navigations/useNavigate';
import Signature from './Signature';

const RecordCard = ({receipt}: {receipt: Receipt}): ReactNode => {
  const {t} = useTranslation('documents');
  const navigate = useNavigate();
  const facts = useRecordFacts(receipt, useCompany().me.displayName);
  const {subjectId: documentId, version, signatureId} = receipt;
  return (
    <Card label={t('version', {version})}>
      <Section
        title={t('version', {version})}
        aside={
          <Pill tone="success" label={t(signatureId ? 'status.signed' : 'status.acknowledged')} />
        }
      />
      {signatureId && <Signature id={signatureId} />}
      <Facts facts={facts} />
      <Button
        look="tinted"
        compact
        label={t('record.readVersion')}
        onPress={() => navigate.to('DocumentEdition', {documentId, version})}
      />
    </Card>
  );
};

export default RecordCard;
