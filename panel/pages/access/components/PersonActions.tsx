import {ActionIcon, Menu} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoCreateOutline, IoEllipsisHorizontal} from 'react-icons/io5';
import {deactivatePerson, rehirePerson} from '../../../../domain/access/callables';
import {useCompany} from '../../../../src/context/CompanyContext';
import {useFeedback} from '../../../../src/context/FeedbackContext';
import {useCall} from '../../../../src/hooks/data/useCall';
import {useAction} from '../../../../src/hooks/useAction';
import {IconButton} from '../../../components';
import type {Account} from '../hooks/useAccounts';
import {useInvite} from '../hooks/useInvite';

const CALLABLES = {deactivate: deactivatePerson, rehire: rehirePerson};

const PersonActions = ({person, onEdit}: {person: Account; onEdit(): void}): ReactNode => {
  const {t} = useTranslation('company');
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
    <>
      <IconButton Icon={IoCreateOutline} label={t('people.edit', {name})} onClick={onEdit} />
      <Menu position="bottom-end" shadow="md">
        <Menu.Target>
          <ActionIcon
            variant="subtle"
            color="neutral"
            size="var(--control-height)"
            aria-label={t('people.more', {name})}
            loading={takeStep.busy || invite.busy}
            style={{visibility: id === me.id ? 'hidden' : undefined}}>
            <IoEllipsisHorizontal size={18} aria-hidden />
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
    </>
  );
};

export default PersonActions;
