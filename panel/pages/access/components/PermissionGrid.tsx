import {Button, Group, NativeSelect, Paper, Text} from '@mantine/core';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {savePermissions} from '../../../../domain/access/callables';
import {levelsOffered, type Cell} from '../../../../domain/access/grid';
import {
  defaultLevels,
  RESOURCES,
  ROLES,
  type Level,
  type Resource,
  type Role,
} from '../../../../domain/access/permissions';
import type {Permission} from '../../../../domain/access/records';
import {useCompany} from '../../../../src/context/CompanyContext';
import {useFeedback} from '../../../../src/context/FeedbackContext';
import {useCall} from '../../../../src/hooks/data/useCall';
import {useAction} from '../../../../src/hooks/useAction';
import {DataTable, Status, TwoLines, type Column} from '../../../components';
import {useDiscardGuard} from '../../../hooks/useDiscardGuard';

const ROWS = RESOURCES.map(id => ({id}));
const DEFAULT_CELLS = ROLES.flatMap(role =>
  RESOURCES.map((resource): Cell => ({role, resource, level: defaultLevels(role)[resource]})),
);

const PermissionGrid = ({grid}: {grid: Permission[]}): ReactNode => {
  const {t} = useTranslation(['company', 'common']);
  const editable = useCompany().can('writeAll', 'permissions');
  const {toast} = useFeedback();
  const call = useCall();
  const [chosen, setChosen] = useState<Cell[]>([]);
  const stored = (role: Role, resource: Resource): Level =>
    grid.find(each => each.role === role)?.levels[resource] ?? 'none';
  const differs = ({role, resource, level}: Cell): boolean => level !== stored(role, resource);
  const cells = chosen.filter(differs);
  const discard = useDiscardGuard(cells.length > 0, () => setChosen([]));
  const save = useAction(async () => {
    await call(savePermissions, {cells});
    setChosen(now => now.filter(cell => !cells.includes(cell) && differs(cell)));
    toast(t('permissions.saved'));
  });

  function cellFor(role: Role, resource: Resource): ReactNode {
    const edit = cells.find(cell => cell.role === role && cell.resource === resource);
    const level = edit?.level ?? stored(role, resource);
    const offered = levelsOffered(role, resource);
    if (!editable || offered.length === 1) return <Status tag label={t(`levels.${level}.name`)} />;
    const tint = edit ? 'caution' : level === 'all' ? 'accent' : undefined;
    return (
      <NativeSelect
        aria-label={`${t(`resources.${resource}.name`)}: ${t(`common:roles.${role}`)}`}
        data={offered.map(value => ({value, label: t(`levels.${value}.name`)}))}
        value={level}
        onChange={({target}) =>
          setChosen([
            ...cells.filter(cell => cell !== edit),
            {role, resource, level: target.value as Level},
          ])
        }
        miw={140}
        styles={{input: {background: tint && `var(--${tint}Tint)`, fontWeight: edit && 700}}}
      />
    );
  }

  const columns: Column<{id: Resource}>[] = [
    {
      title: t('permissions.resource'),
      cell: ({id}) => (
        <TwoLines main={t(`resources.${id}.name`)} below={t(`resources.${id}.detail`)} />
      ),
    },
    ...ROLES.map(role => ({
      title: t(`common:roles.${role}`),
      width: role === 'owner' ? 130 : 185,
      cell: ({id}: {id: Resource}) => cellFor(role, id),
    })),
  ];
  return (
    <>
      <DataTable label={t('titles.permissions')} columns={columns} rows={ROWS} />
      {editable && DEFAULT_CELLS.some(differs) && (
        <Button variant="subtle" mr="auto" onClick={() => setChosen(DEFAULT_CELLS)}>
          {t('permissions.defaults')}
        </Button>
      )}
      {(cells.length > 0 || save.busy) && (
        <Paper
          withBorder
          shadow="md"
          radius="lg"
          p="sm"
          pos="sticky"
          bottom={16}
          style={{zIndex: 3}}>
          <Group justify="flex-end" gap="sm">
            <Text size="sm" fw={600} flex="1 1 180px" role="status">
              {save.busy
                ? t('permissions.saving')
                : t('permissions.unsaved', {count: cells.length})}
            </Text>
            <Button variant="default" disabled={save.busy} onClick={discard}>
              {t('common:discard')}
            </Button>
            <Button loading={save.busy} onClick={save.run}>
              {t('common:save')}
            </Button>
          </Group>
        </Paper>
      )}
    </>
  );
};

export default PermissionGrid;
