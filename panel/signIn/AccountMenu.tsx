import {Button} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../src/context/ServicesContext';
import {useAction} from '../../src/hooks/useAction';

const AccountMenu = (): ReactNode => {
  const {t} = useTranslation('access');
  const {session} = useServices();
  const signOut = useAction(() => session.signOut());
  return (
    <Button variant="subtle" onClick={signOut.run}>
      {t('signOut.label')}
    </Button>
  );
};

export default AccountMenu;
