import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Vehicle} from '../../../../domain/fleet/vehicles';
import {Button, Group, Section} from '../../../Components';
import type {InspectionEditor} from '../hooks/useInspectionEditor';
import ChecklistRow from './ChecklistRow';

interface Props {
  editor: InspectionEditor;
  openDefects: Vehicle['openDefects'];
  /** Points out the items that have no answer. */
  showGaps: boolean;
}

const Checklist = ({editor: {draft, edit}, openDefects, showGaps}: Props): ReactNode => {
  const {t} = useTranslation('inspection');
  const passTheRest = (): void =>
    edit(({items}) => ({items: items.map(item => ({...item, pass: item.pass ?? true}))}));
  return (
    <Section title={t('checklist.title')}>
      <Group>
        {draft.items.map(item => (
          <ChecklistRow
            key={item.key}
            item={item}
            reported={openDefects.some(defect => defect.key === item.key)}
            missed={showGaps && item.pass === null}
            onChange={answer =>
              edit(({items}) => ({
                items: items.map(each => (each.key === item.key ? {...each, ...answer} : each)),
              }))
            }
          />
        ))}
      </Group>
      {draft.items.some(item => item.pass === null) && (
        <Button
          look="tinted"
          compact
          icon="checkmark-done"
          label={t('checklist.passTheRest')}
          onPress={passTheRest}
        />
      )}
    </Section>
  );
};

export default Checklist;
