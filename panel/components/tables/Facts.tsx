import {Table} from '@mantine/core';
import type {ReactNode} from 'react';

const Facts = ({facts}: {facts: {label: string; value: string | null}[]}): ReactNode => (
  <Table layout="fixed" verticalSpacing={5} horizontalSpacing={0}>
    <Table.Tbody style={{overflowWrap: 'anywhere', verticalAlign: 'top'}}>
      {facts.map(({label, value}) => (
        <Table.Tr key={label}>
          <Table.Th scope="row" w={{base: '42%', xs: '36%'}} pr="sm" c="dimmed" fw={600}>
            {label}
          </Table.Th>
          <Table.Td>{value || '—'}</Table.Td>
        </Table.Tr>
      ))}
    </Table.Tbody>
  </Table>
);

export default Facts;
