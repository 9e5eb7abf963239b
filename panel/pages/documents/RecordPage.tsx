import {Box} from '@mantine/core';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useParams} from 'react-router';
import {members} from '../../../domain/access/records';
import {receipts, type Receipt} from '../../../domain/receipts/records';
import {useRecord} from '../../../src/hooks/data/useRecord';
import {useEdition} from '../../../src/hooks/documents/useDocuments';
import {combine} from '../../../src/lib/loadable';
import {Card, Loaded, Page, PrintButton} from '../../components';
import EditionPdf from './components/EditionPdf';
import EditionText from './components/EditionText';
import ReceiptCard from './components/ReceiptCard';

const SignedRecord = ({receipt}: {receipt: Receipt}): ReactNode => {
  const {t} = useTranslation(['documents', 'common']);
  const [pdfSettled, setPdfSettled] = useState(false);
  const {subjectId, version} = receipt;
  const source = combine({
    signer: useRecord(members, receipt.memberId),
    edition: useEdition(subjectId, version),
  });
  return (
    <Loaded source={source}>
      {({signer, edition}) =>
        edition && (
          <Box maw={820} mx="auto">
            <Page
              title={edition.title}
              summary={t('version', {version})}
              back={{label: t('common:back'), to: `/documents/${subjectId}`}}
              actions={<PrintButton disabled={edition.fileId !== null && !pdfSettled} />}>
              {!edition.fileId && (
                <Card title={t('detail')}>
                  <EditionText edition={edition} />
                </Card>
              )}
              <ReceiptCard receipt={receipt} name={signer?.displayName ?? ''} />
              {edition.fileId && (
                <EditionPdf
                  edition={edition}
                  fileId={edition.fileId}
                  onSettled={() => setPdfSettled(true)}
                />
              )}
            </Page>
          </Box>
        )
      }
    </Loaded>
  );
};

const RecordPage = (): ReactNode => (
  <Loaded source={useRecord(receipts, useParams().receiptId)}>
    {receipt => receipt && <SignedRecord key={receipt.id} receipt={receipt} />}
  </Loaded>
);

export default RecordPage;
