import {Paper, Text, VisuallyHidden} from '@mantine/core';
import {useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {usePaging, type PagingOptions} from '../../hooks/usePaging';
import classes from './DataTable.module.css';
import Pager from './Pager';

export interface Column<Row> {
  title: string;
  cell(row: Row): ReactNode;
  /** Shown in place of the title. */
  heading?: ReactNode;
  /** A row's buttons, whose title only screen readers get. */
  actions?: boolean;
  numeric?: boolean;
  /** Stays in view while the others scroll sideways. */
  sticky?: boolean;
  width?: number;
}

interface Props<Row> extends PagingOptions {
  label: string;
  columns: Column<Row>[];
  rows: readonly Row[];
  /** Shown in place of a table with no rows. */
  empty?: ReactNode;
  /** Scrolls the rows under a head that stays in view. */
  maxHeight?: string;
}

const lookOf = ({actions, numeric, sticky}: Column<never>): string | undefined =>
  [actions && classes.actions, numeric && classes.numeric, sticky && classes.sticky].find(
    look => typeof look === 'string',
  );

/** Draws a page of its rows. Short of room, each row becomes a card, unless a column is sticky. */
const DataTable = <Row extends {id: string}>({
  label,
  columns,
  rows,
  empty,
  maxHeight,
  ...options
}: Props<Row>): ReactNode => {
  const {t} = useTranslation();
  const paging = usePaging(rows, options);
  const top = useRef<HTMLDivElement>(null);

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
    <Paper withBorder radius="lg" className={classes.frame}>
      <div
        role="group"
        aria-label={label}
        tabIndex={0}
        className={classes.scroller}
        style={{maxHeight}}>
        <div ref={top} />
        <table
          aria-label={label}
          className={classes.table}
          data-stacks={!columns.some(({sticky}) => sticky)}>
          <thead>
            <tr>
              {columns.map((column, index) => (
                <th
                  key={index}
                  scope="col"
                  className={lookOf(column)}
                  style={{width: column.width}}>
                  {column.actions ? (
                    <VisuallyHidden>{column.title}</VisuallyHidden>
                  ) : (
                    (column.heading ?? column.title)
                  )}
                </th>
              ))}
            </tr>
          </thead>
          <tbody>
            {paging.shown.map(row => (
              <tr key={row.id}>
                {columns.map((column, index) => (
                  <td key={index} className={lookOf(column)} data-title={column.title}>
                    {column.cell(row)}
                  </td>
                ))}
              </tr>
            ))}
          </tbody>
        </table>
      </div>
      <Pager {...paging} onTurn={() => top.current?.scrollIntoView({block: 'nearest'})} />
    </Paper>
  );
};

export default DataTable;
