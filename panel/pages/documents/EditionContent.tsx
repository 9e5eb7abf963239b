import {Button, Group, Text} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoDownloadOutline} from 'react-icons/io5';
import type {Edition} from '../../../domain/documents/records';
import {useCompany} from '../../../src/context/CompanyContext';
import {useServices} from '../../../src/context/ServicesContext';
import {useAction} from '../../../src/hooks/useAction';
import {downloadFile} from '../../../src/services/files/openFile';

const EditionContent = ({
  edition: {title, version, body, fileId},
}: {
  edition: Edition;
}): ReactNode => {
  const {t} = useTranslation('documents');
  const {org} = useCompany();
  const services = useServices();
  const save = useAction(async (id: string) => {
    const href = await downloadFile(services, org.id, id);
    Object.assign(document.createElement('a'), {
      href,
      download: `${title} v${version}.pdf`,
    }).click();
  });
  return fileId ? (
    <Group justify="space-between">
      <Text size="sm">{t('panel.isPdf')}</Text>
      <Button
        variant="light"
        className="no-print"
        leftSection={<IoDownloadOutline aria-hidden />}
        loading={save.busy}
        onClick={() => save.run(fileId)}>
        {t('panel.download')}
      </Button>
    </Group>
  ) : (
    <Text size="sm" style={{whiteSpace: 'pre-wrap', overflowWrap: 'anywhere'}}>
      {body}
    </Text>
  );
};

export default EditionContent;
