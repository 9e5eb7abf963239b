import {ActionIcon, Button, Group, Menu} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoEllipsisHorizontal} from 'react-icons/io5';
import {deactivatePerson, rehirePerson} from '../../../domain/access/callables';
import {useCompany} from '../../../src/context/CompanyContext';
import {useFeedback} from '../../../src/context/FeedbackContext';
import {useCall} from '../../../src/hooks/data/useCall';
import {useAction} from '../../../src/hooks/useAction';
import {useInvite} from './useInvite';
import type {Person} from './usePeople';

const CALLABLES = {deactivate: deactivatePerson, rehire: rehirePerson};

const PersonActions = ({person, onEdit}: {person: Person; onEdit(): void}): ReactNode => {
  const {t} = useTranslation(['company', 'common']);
  const {me} = useCompany();
  const {confirm, toast} = useFeedback();
  const call = useCall();
  const invite = useInvite();
  const {id, active, displayName: name} = person;
  const step = active ? 'deactivate' : 'rehire';
  const takeStep = useAction(async () => {
    const agreed = await confirm({
      title: t(`${step}.question`, {name}),
      message: t(`${step}.message`),
      confirmLabel: t(`${step}.label`),
      destructive: active,
    });
    if (!agreed) return;
    await call(CALLABLES[step], {memberId: id});
    toast(t(`${step}.done`, {name}));
  });
  return (
    <Group gap={4} justify="flex-end" wrap="nowrap">
      <Button variant="subtle" size="xs" aria-label={t('people.edit', {name})} onClick={onEdit}>
        {t('common:edit')}
      </Button>
      <Menu position="bottom-end" shadow="md">
        <Menu.Target>
          <ActionIcon
            variant="subtle"
            size="lg"
            aria-label={t('people.more', {name})}
            loading={takeStep.busy || invite.busy}
            style={{visibility: id === me.id ? 'hidden' : undefined}}>
            <IoEllipsisHorizontal aria-hidden />
          </ActionIcon>
        </Menu.Target>
        <Menu.Dropdown>
          {active && (
            <Menu.Item onClick={() => invite.run([id])}>
              {t(person.standing === 'notInvited' ? 'invite.send' : 'invite.resend')}
            </Menu.Item>
          )}
          <Menu.Item c={active ? 'danger' : undefined} onClick={takeStep.run}>
            {t(`${step}.label`)}
          </Menu.Item>
        </Menu.Dropdown>
      </Menu>
    </Group>
  );
};

export default PersonActions;
