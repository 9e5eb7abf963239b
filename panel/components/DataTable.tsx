import {ActionIcon, Group, Paper, Table, Text, VisuallyHidden} from '@mantine/core';
import {useState, type CSSProperties, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoChevronBack, IoChevronForward} from 'react-icons/io5';

export interface Column<Row> {
  title: string;
  cell(row: Row): ReactNode;
  /** Shown in place of the title; null leaves the title to screen readers. */
  heading?: ReactNode;
  numeric?: boolean;
  /** Stays in view while the others scroll sideways. */
  sticky?: boolean;
  width?: number;
}

interface Props<Row> {
  label: string;
  columns: Column<Row>[];
  rows: readonly Row[];
  /** Shown in place of a table with no rows. */
  empty?: ReactNode;
  pageSize?: number;
  /** Scrolls the rows under a head that stays in view. */
  maxHeight?: string;
}

const pinned = (background: string): CSSProperties => ({position: 'sticky', left: 0, background});

const DataTable = <Row extends {id: string}>({
  label,
  columns,
  rows,
  empty,
  pageSize = 50,
  maxHeight,
}: Props<Row>): ReactNode => {
  const {t} = useTranslation();
  const [wanted, setWanted] = useState(0);
  const lastPage = Math.max(0, Math.ceil(rows.length / pageSize) - 1);
  const page = Math.min(wanted, lastPage);
  const from = page * pageSize;
  const shown = rows.slice(from, from + pageSize);
  const align = ({numeric}: Column<Row>): 'right' | undefined => (numeric ? 'right' : undefined);

  if (rows.length === 0)
    return (
      <Paper withBorder radius="lg">
        {empty ?? (
          <Text c="dimmed" ta="center" p="xl">
            {t('noMatches')}
          </Text>
        )}
      </Paper>
    );
  return (
    <Paper withBorder radius="lg" style={{overflow: 'hidden'}}>
      <div
        role="group"
        aria-label={label}
        tabIndex={0}
        style={{overflow: 'auto', position: 'relative', maxHeight}}>
        <Table
          aria-label={label}
          horizontalSpacing="sm"
          verticalSpacing="xs"
          highlightOnHover
          tabularNums>
          <Table.Thead bg="var(--inset)" pos="sticky" top={0} style={{zIndex: 1}}>
            <Table.Tr>
              {columns.map((column, index) => (
                <Table.Th
                  key={index}
                  w={column.width}
                  style={column.sticky ? pinned('var(--inset)') : undefined}
                  ta={align(column)}
                  c="dimmed"
                  fz={13}>
                  {column.heading === null ? (
                    <VisuallyHidden>{column.title}</VisuallyHidden>
                  ) : (
                    (column.heading ?? column.title)
                  )}
                </Table.Th>
              ))}
            </Table.Tr>
          </Table.Thead>
          <Table.Tbody>
            {shown.map(row => (
              <Table.Tr key={row.id}>
                {columns.map((column, index) => (
                  <Table.Td
                    key={index}
                    style={column.sticky ? pinned('var(--card)') : undefined}
                    ta={align(column)}>
                    {column.cell(row)}
                  </Table.Td>
                ))}
              </Table.Tr>
            ))}
          </Table.Tbody>
        </Table>
      </div>
      {lastPage > 0 && (
        <Group justify="flex-end" gap="xs" p="sm">
          <Text size="sm" c="dimmed">
            {t('panel.rowsShown', {from: from + 1, to: from + shown.length, total: rows.length})}
          </Text>
          <ActionIcon
            variant="default"
            size="lg"
            aria-label={t('panel.previousPage')}
            disabled={page === 0}
            onClick={() => setWanted(page - 1)}>
            <IoChevronBack />
          </ActionIcon>
          <ActionIcon
            variant="default"
            size="lg"
            aria-label={t('panel.nextPage')}
            disabled={page === lastPage}
            onClick={() => setWanted(page + 1)}>
            <IoChevronForward />
          </ActionIcon>
        </Group>
      )}
    </Paper>
  );
};

export default DataTable;
