import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {IncidentCase} from '../../../../domain/incidents/records';
import {rollCall} from '../../../../domain/receipts/rollCall';
import {AnswerRow, Group, Loaded, Section, Text} from '../../../Components';
import {useReceiptsFor} from '../../../hooks/data/useReceiptsFor';
import {useReceipts} from '../../../hooks/outbox/useReceipts';

const Acknowledgements = ({found: {incidentId, asked}}: {found: IncidentCase}): ReactNode => {
  const {t} = useTranslation('incidents');
  const given = useReceiptsFor('incident', incidentId);
  const own = useReceipts().find({type: 'incident', id: incidentId});
  const {answers, done, total} = rollCall(asked, (given.data ?? []).concat(own ?? []));
  if (total === 0) return null;
  return (
    <Section
      title={t('acknowledgements.title')}
      aside={
        given.data && (
          <Text variant="label" color="secondary">
            {done}/{total}
          </Text>
        )
      }>
      <Loaded source={given}>
        {() => (
          <Group>
            {answers.map(answer => (
              <AnswerRow key={answer.id} answer={answer} />
            ))}
          </Group>
        )}
      </Loaded>
      <Text variant="caption">{t('acknowledgements.meaning')}</Text>
    </Section>
  );
};

export default Acknowledgements;
