import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {CoachingNote} from '../../../../domain/scores/records';
import {Button, Card, CardHeading, Pill, Stack, Text} from '../../../Components';
import {useCompany} from '../../../context/CompanyContext';
import {useFeedback} from '../../../context/FeedbackContext';
import {useReceipts} from '../../../hooks/outbox/useReceipts';
import {useAction} from '../../../hooks/useAction';
import {useFormat} from '../../../hooks/useFormat';
import BeforeAndAfter from './BeforeAndAfter';

/** A coaching note, headed by its author for the driver and by the driver for everyone else. */
const NoteCard = ({note}: {note: CoachingNote}): ReactNode => {
  const {t} = useTranslation('scores');
  const {toast} = useFeedback();
  const format = useFormat();
  const receipts = useReceipts();
  const subject = {type: 'coaching', id: note.id} as const;
  const acknowledge = useAction(async () => {
    await receipts.acknowledge(subject);
    toast(t('notes.thanks'));
  });
  const isMine = note.memberId === useCompany().me.id;
  const acknowledgedAt = note.acknowledgedAt ?? receipts.find(subject)?.acknowledgedAt;
  const waitsForMe = isMine && !acknowledgedAt;
  const name = isMine ? note.authorName : note.memberName;
  const sent = format.moment(note.sentAt);
  return (
    <Card
      label={note.topic}
      tint={waitsForMe ? 'accent' : undefined}
      outline={waitsForMe ? 'accent' : undefined}>
      <CardHeading title={name} subtitle={isMine ? sent : `${sent} · ${note.authorName}`} />
      <Stack gap={2}>
        <Text variant="section">{note.topic}</Text>
        <Text>{note.body}</Text>
      </Stack>
      {note.metric && <BeforeAndAfter metric={note.metric} />}
      {waitsForMe ? (
        <Button
          look="accent"
          compact
          icon="checkmark"
          label={t('notes.acknowledge')}
          onPress={acknowledge.run}
        />
      ) : (
        <Stack row>
          {acknowledgedAt ? (
            <Pill
              tone="success"
              icon="checkmark-done"
              label={t('notes.acknowledged', {when: format.moment(acknowledgedAt)})}
            />
          ) : (
            <Pill tone="caution" label={t('notes.waiting')} />
          )}
        </Stack>
      )}
    </Card>
  );
};

export default NoteCard;
