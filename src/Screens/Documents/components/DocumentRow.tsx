import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {statusOf, type CompanyDocument} from '../../../../domain/documents/records';
import {Chevron, IconTile, Pill, Stack, Text, Touch} from '../../../Components';
import type {Tone} from '../../../constant/colors';
import {useNavigate} from '../../../Navigations/useNavigate';
import type {Shelves} from '../hooks/useMyDocuments';

const TONES: Record<keyof Shelves, Tone> = {
  waiting: 'caution',
  published: 'accent',
  done: 'success',
  archived: 'neutral',
};

const DocumentRow = ({
  document,
  shelf,
}: {
  document: CompanyDocument;
  shelf: keyof Shelves;
}): ReactNode => {
  const {t} = useTranslation('documents');
  const navigate = useNavigate();
  const {id, title, version, fileId} = document;
  return (
    <Touch
      onPress={() =>
        navigate.to(shelf === 'archived' ? 'DocumentRecords' : 'Document', {documentId: id})
      }
      style={styles.row}>
      <IconTile
        icon={fileId ? 'document-attach-outline' : 'document-text-outline'}
        tone={TONES[shelf]}
        size={44}
        square
      />
      <Stack grow gap={4}>
        <Text variant="strong">{title}</Text>
        <Stack row wrap>
          {(shelf === 'waiting' || shelf === 'done') && (
            <Pill tone={TONES[shelf]} label={t(`status.${statusOf(document, shelf === 'done')}`)} />
          )}
          <Text variant="caption">{t('version', {version})}</Text>
        </Stack>
      </Stack>
      <Chevron />
    </Touch>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12},
});

export default DocumentRow;
