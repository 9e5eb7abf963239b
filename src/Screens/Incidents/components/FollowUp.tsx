import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {IncidentCase, IncidentNote} from '../../../../domain/incidents/records';
import {Avatar, Button, Card, Pill, Section, Stack, Text} from '../../../Components';
import {useCompany} from '../../../context/CompanyContext';
import {useFormat} from '../../../hooks/useFormat';
import NoteSheet, {type NotePurpose} from './NoteSheet';

const Note = ({note: {authorName, at, text, status}}: {note: IncidentNote}): ReactNode => {
  const {t} = useTranslation('incidents');
  const format = useFormat();
  return (
    <Card>
      <Stack row gap={10}>
        <Avatar name={authorName} size={32} />
        <Stack grow gap={0}>
          <Text variant="label">{authorName}</Text>
          <Text variant="caption">{format.moment(at)}</Text>
        </Stack>
        {status && <Pill label={t(`followUp.changed.${status}`)} />}
      </Stack>
      {text !== '' && <Text selectable>{text}</Text>}
    </Card>
  );
};

const FollowUp = ({found: {incidentId, notes, status}}: {found: IncidentCase}): ReactNode => {
  const {t} = useTranslation('incidents');
  const {can} = useCompany();
  const [writing, setWriting] = useState<NotePurpose>();
  const nextStatus = status === 'open' ? 'closed' : 'open';
  return (
    <Section title={t('followUp.title')}>
      {notes.map((note, index) => (
        <Note key={index} note={note} />
      ))}
      {notes.length === 0 && <Text variant="secondary">{t('followUp.none')}</Text>}
      <Stack row align="stretch">
        {can('writeOwn', 'incidents') && (
          <Button
            look="outline"
            compact
            grow={1}
            label={t('followUp.actions.note')}
            onPress={() => setWriting('note')}
          />
        )}
        {can('writeAll', 'incidents') && (
          <Button
            look="outline"
            compact
            grow={1}
            label={t(`followUp.actions.${nextStatus}`)}
            onPress={() => setWriting(nextStatus)}
          />
        )}
      </Stack>
      {writing && (
        <NoteSheet
          incidentId={incidentId}
          purpose={writing}
          onClose={() => setWriting(undefined)}
        />
      )}
    </Section>
  );
};

export default FollowUp;
