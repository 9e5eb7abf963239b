import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {isCriticalFailure, type CheckedItem} from '../../../../domain/fleet/inspections';
import {Group, Icon, Pill, Row, Section} from '../../../Components';
import {useItemName} from '../../../hooks/fleet/useItemName';

const CheckedItems = ({title, items}: {title: string; items: CheckedItem[]}): ReactNode => {
  const {t} = useTranslation('inspection');
  const nameOf = useItemName();
  if (items.length === 0) return null;
  return (
    <Section title={title}>
      <Group>
        {items.map(item => (
          <Row
            key={item.key}
            title={nameOf(item)}
            subtitle={item.note}
            leading={
              <Icon
                name={item.pass ? 'checkmark-circle' : 'close-circle'}
                color={item.pass ? 'success' : 'danger'}
              />
            }
            trailing={
              isCriticalFailure(item) && <Pill tone="danger" label={t('checklist.critical')} />
            }
          />
        ))}
      </Group>
    </Section>
  );
};

export default CheckedItems;
