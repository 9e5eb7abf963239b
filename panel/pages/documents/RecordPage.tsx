import {Box, Button, Stack, Table, Text} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoPrintOutline} from 'react-icons/io5';
import {Link, useParams} from 'react-router';
import {members} from '../../../domain/access/records';
import {receipts, type Receipt} from '../../../domain/receipts/records';
import {useCompany} from '../../../src/context/CompanyContext';
import {useRecord} from '../../../src/hooks/data/useRecord';
import {useEdition} from '../../../src/hooks/documents/useDocuments';
import {useRecordFacts} from '../../../src/hooks/documents/useRecordFacts';
import {combine} from '../../../src/lib/loadable';
import {Card, Loaded, Page, StoredImage} from '../../components';
import EditionContent from './EditionContent';

const SignedRecord = ({receipt}: {receipt: Receipt}): ReactNode => {
  const {t} = useTranslation(['documents', 'common']);
  const {org} = useCompany();
  const {subjectId, version, signatureId} = receipt;
  const signer = useRecord(members, receipt.memberId);
  const name = signer.data?.displayName ?? '';
  const facts = useRecordFacts(receipt, name);
  return (
    <Loaded source={combine({signer, edition: useEdition(subjectId, version)})}>
      {({edition}) =>
        edition && (
          <Box maw={820} mx="auto">
            <Page
              title={edition.title}
              summary={t('version', {version})}
              actions={
                <>
                  <Button variant="default" component={Link} to={`/documents/${subjectId}`}>
                    {t('common:back')}
                  </Button>
                  <Button
                    leftSection={<IoPrintOutline aria-hidden />}
                    onClick={() => window.print()}>
                    {t('common:print')}
                  </Button>
                </>
              }>
              <Card title={t('detail')}>
                <EditionContent edition={edition} />
              </Card>
              <Stack style={{breakInside: 'avoid'}}>
                <Card title={t(signatureId ? 'panel.signature' : 'panel.acknowledgement')}>
                  {signatureId && (
                    <StoredImage
                      id={signatureId}
                      label={t('record.signatureOf', {name})}
                      height={140}
                    />
                  )}
                  <Table>
                    <Table.Tbody>
                      {facts.map(({label, value}) => (
                        <Table.Tr key={label}>
                          <Table.Th scope="row" w={250}>
                            {label}
                          </Table.Th>
                          <Table.Td>{value}</Table.Td>
                        </Table.Tr>
                      ))}
                    </Table.Tbody>
                  </Table>
                  <Text size="xs" c="dimmed">
                    {t('panel.timezone', {timezone: org.timezone})}
                  </Text>
                </Card>
              </Stack>
            </Page>
          </Box>
        )
      }
    </Loaded>
  );
};

const RecordPage = (): ReactNode => (
  <Loaded source={useRecord(receipts, useParams().receiptId)}>
    {receipt => receipt && <SignedRecord receipt={receipt} />}
  </Loaded>
);

export default RecordPage;
