import {Anchor, Button, Group, Progress, Skeleton, Text} from '@mantine/core';
import {useDisclosure} from '@mantine/hooks';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoAdd, IoDocumentTextOutline} from 'react-icons/io5';
import {Link} from 'react-router';
import type {CompanyDocument} from '../../../domain/documents/records';
import {useCompany} from '../../../src/context/CompanyContext';
import {useDocuments} from '../../../src/hooks/documents/useDocuments';
import {useFormat} from '../../../src/hooks/useFormat';
import {DataTable, Empty, Loaded, Page, Status, type Column} from '../../components';
import PublishDialog from './components/PublishDialog';
import {useSigners} from './hooks/useSigners';

/** Each row shown reads its document's receipts. */
const ROWS_COUNTED = 10;

const Completion = ({document}: {document: CompanyDocument}): ReactNode => {
  const signers = useSigners(document.id, document.version).data;
  if (!signers) return <Skeleton height={8} />;
  const {done, total} = signers;
  return (
    <Group gap="sm" wrap="nowrap">
      <Progress value={total && (done / total) * 100} color="success" flex={1} aria-hidden />
      <Text size="sm" fw={600} miw={56} ta="right">
        {done}/{total}
      </Text>
    </Group>
  );
};

const DocumentsPage = (): ReactNode => {
  const {t} = useTranslation('documents');
  const publishes = useCompany().can('writeAll', 'documents');
  const format = useFormat();
  const [publishing, publish] = useDisclosure();
  const columns: Column<CompanyDocument>[] = [
    {
      title: t('panel.title'),
      cell: ({id, title}) => (
        <Anchor component={Link} to={`/documents/${id}`} size="sm" fw={600}>
          {title}
        </Anchor>
      ),
    },
    {title: t('panel.format'), cell: ({fileId}) => t(fileId ? 'panel.pdf' : 'panel.text')},
    {
      title: t('panel.asksFor'),
      cell: ({requiresSignature}) =>
        t(requiresSignature ? 'panel.signature' : 'panel.acknowledgement'),
    },
    {title: t('panel.version'), cell: ({version}) => version},
    {title: t('panel.publishedAt'), cell: ({publishedAt}) => format.moment(publishedAt)},
    {
      title: t('panel.completed'),
      width: 220,
      cell: document =>
        document.archived ? (
          <Status label={t('panel.archived')} />
        ) : (
          <Completion document={document} />
        ),
    },
  ];
  return (
    <Page
      title={t('titles.list')}
      summary={t('panel.summary')}
      actions={
        publishes && (
          <Button leftSection={<IoAdd aria-hidden />} onClick={publish.open}>
            {t('panel.new')}
          </Button>
        )
      }>
      <Loaded source={useDocuments()}>
        {rows => (
          <DataTable
            label={t('titles.list')}
            columns={columns}
            rows={rows}
            pageSize={ROWS_COUNTED}
            empty={
              <Empty
                Icon={IoDocumentTextOutline}
                title={t('empty.title')}
                message={t(publishes ? 'empty.forPublishers' : 'empty.forReaders')}
              />
            }
          />
        )}
      </Loaded>
      {publishing && <PublishDialog onClose={publish.close} />}
    </Page>
  );
};

export default DocumentsPage;
