import {Alert, Group, Paper, Stack, Text, ThemeIcon, Title} from '@mantine/core';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoAlertCircleOutline, IoClose} from 'react-icons/io5';
import {Refusal} from '../../../../domain/core/refusal';
import {useCompany} from '../../../../src/context/CompanyContext';
import {useErrorText, useWording} from '../../../../src/hooks/useWording';
import {IconButton} from '../../../components';
import {useDiscardGuard} from '../../../hooks/useDiscardGuard';
import type {DroppedFile} from '../hooks/useDroppedFiles';
import {UNRECOGNIZED, type ImportOutcome} from '../importReview';
import {reviews} from '../reviews';
import {FileContext, type StartImport} from './FileContext';
import Imported from './Imported';
import Unrecognized from './Unrecognized';

interface Props {
  dropped: DroppedFile;
  onOffer(id: string, start: StartImport | null): void;
  onFinish(id: string, outcome: ImportOutcome): void;
  onRemove(id: string): void;
}

const FileCard = ({dropped, onOffer, onFinish, onRemove}: Props): ReactNode => {
  const {t} = useTranslation('imports');
  const {can} = useCompany();
  const wording = useWording();
  const errorText = useErrorText();
  const {id, name, content, outcome} = dropped;
  const review = content instanceof Refusal ? undefined : reviews[content.reading.kind];
  const allowed = review && can(...review.needs) ? review : undefined;
  const Icon = allowed?.Icon ?? IoAlertCircleOutline;
  const [edited, setEdited] = useState(false);
  const remove = useDiscardGuard(edited && !outcome, () => onRemove(id));

  function body(): ReactNode {
    if (outcome) return <Imported outcome={outcome} />;
    if (content instanceof Refusal) return <Alert color="danger">{errorText(content)}</Alert>;
    if (allowed) return <allowed.Review {...content} />;
    if (!review || content.reading.kind === UNRECOGNIZED) {
      return <Unrecognized file={content.file} />;
    }
    return <Alert color="danger">{t('notAllowed', {kind: wording(review.title)})}</Alert>;
  }

  return (
    <Paper
      component="section"
      aria-label={name}
      withBorder
      radius="lg"
      p={{base: 'md', sm: 'lg'}}
      onChange={() => setEdited(true)}>
      <Stack>
        <Group gap="sm" wrap="nowrap">
          <ThemeIcon variant="light" color={allowed ? 'accent' : 'danger'} size={44}>
            <Icon size={22} aria-hidden />
          </ThemeIcon>
          <Stack gap={0} flex={1} miw={0}>
            <Title order={2} size={16} fw={700}>
              {allowed ? wording(allowed.title) : t('cannotImport')}
            </Title>
            <Text c="dimmed" size="sm" truncate>
              {name}
            </Text>
          </Stack>
          <IconButton Icon={IoClose} label={t('closeFile', {name})} onClick={remove} />
        </Group>
        <FileContext
          value={{offer: start => onOffer(id, start), finish: result => onFinish(id, result)}}>
          {body()}
        </FileContext>
      </Stack>
    </Paper>
  );
};

export default FileCard;
