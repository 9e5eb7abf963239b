import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {IncidentCase, IncidentNote} from '../../../../domain/incidents/records';
import {Button, ButtonRow, Card, CardHeading, Pill, Section, Text} from '../../../Components';
import {useCompany} from '../../../context/CompanyContext';
import {useFormat} from '../../../hooks/useFormat';
import NoteSheet, {type NotePurpose} from './NoteSheet';

const Note = ({note: {authorName, at, text, status}}: {note: IncidentNote}): ReactNode => {
  const {t} = useTranslation('incidents');
  const format = useFormat();
  return (
    <Card>
      <CardHeading
        title={authorName}
        subtitle={format.moment(at)}
        aside={status && <Pill label={t(`followUp.changed.${status}`)} />}
      />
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
      <ButtonRow>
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
      </ButtonRow>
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
