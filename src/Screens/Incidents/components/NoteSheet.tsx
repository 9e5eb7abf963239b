import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {addIncidentNote, setIncidentStatus} from '../../../../domain/incidents/callables';
import type {IncidentStatus} from '../../../../domain/incidents/records';
import {FormSheet, FormText} from '../../../Components';
import {useCall} from '../../../hooks/data/useCall';
import {useSchemaForm} from '../../../hooks/useSchemaForm';

/** A note alone, or the status that it goes with. */
export type NotePurpose = IncidentStatus | 'note';

interface Props {
  incidentId: string;
  purpose: NotePurpose;
  onClose(): void;
}

const NoteSheet = ({incidentId, purpose, onClose}: Props): ReactNode => {
  const {t} = useTranslation(['incidents', 'common']);
  const call = useCall();
  const plain = purpose === 'note';
  const {shape} = (plain ? addIncidentNote : setIncidentStatus).input;
  const form = useSchemaForm(z.object({text: shape.text}), {text: ''});
  return (
    <FormSheet
      title={t(`followUp.actions.${purpose}`)}
      form={form}
      submitLabel={t('common:save')}
      onSubmit={({text}) =>
        plain
          ? call(addIncidentNote, {incidentId, text})
          : call(setIncidentStatus, {incidentId, text, status: purpose})
      }
      onClose={onClose}>
      <FormText
        control={form.control}
        name="text"
        label={t(plain ? 'followUp.note' : 'followUp.optionalNote')}
        hint={t('followUp.readers')}
        multiline
      />
    </FormSheet>
  );
};

export default NoteSheet;
