import {Checkbox, Divider, Paper, SimpleGrid} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Attention, Pager} from '../../../components';
import {usePaging} from '../../../hooks/usePaging';

interface Props {
  title: string;
  detail: string;
  items: {id: string; label: string; description?: string | null}[];
  /** May hold ids of other lists too. */
  confirmed: readonly string[];
  onChange(confirmed: string[]): void;
}

/** Things that happen only to those whom a person ticks. */
const ConfirmList = ({title, detail, items, confirmed, onChange}: Props): ReactNode => {
  const {t} = useTranslation('imports');
  const paging = usePaging(items, {pageSize: 18});
  const ticked = new Set(confirmed);
  const count = items.filter(({id}) => ticked.has(id)).length;

  function set(some: Props['items'], checked: boolean): void {
    const next = new Set(ticked);
    for (const {id} of some) next[checked ? 'add' : 'delete'](id);
    onChange([...next]);
  }

  if (items.length === 0) return null;
  return (
    <Attention title={title} detail={detail}>
      <Paper role="group" aria-label={title} withBorder radius="lg" p="md">
        {items.length > 1 && (
          <>
            <Checkbox
              label={t('selectAll', {total: items.length})}
              checked={count === items.length}
              indeterminate={count > 0 && count < items.length}
              onChange={() => set(items, count < items.length)}
            />
            <Divider my="sm" />
          </>
        )}
        <SimpleGrid cols={{base: 1, sm: 2, lg: 3}} spacing="sm">
          {paging.shown.map(item => (
            <Checkbox
              key={item.id}
              label={item.label}
              description={item.description}
              checked={ticked.has(item.id)}
              onChange={event => set([item], event.currentTarget.checked)}
            />
          ))}
        </SimpleGrid>
        <Pager {...paging} />
      </Paper>
    </Attention>
  );
};

export default ConfirmList;
