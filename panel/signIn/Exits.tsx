import {Button, Group} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../src/context/ServicesContext';
import {useAction} from '../../src/hooks/useAction';
import {useObserved} from '../../src/hooks/useObserved';
import {canGoBack} from '../../src/services/account/prompt';
import {useLanguage} from '../hooks/usePreferences';

const Exits = ({onSwitch}: {onSwitch?(): void}): ReactNode => {
  const {t} = useTranslation(['access', 'common', 'settings']);
  const {session} = useServices();
  const prompt = useObserved(session.prompt);
  const signedIn = useObserved(session.state).phase === 'signedIn';
  const signOut = useAction(() => session.signOut());
  const [language, setLanguage] = useLanguage();
  const other = language === 'es' ? 'en' : 'es';
  const exit = (label: string, onClick: () => void): ReactNode => (
    <Button variant="subtle" onClick={onClick}>
      {label}
    </Button>
  );
  return (
    <Group justify="center" gap="xs" className="no-print">
      {canGoBack(prompt, signedIn) && exit(t('common:back'), () => session.prompt.set(null))}
      {!prompt && onSwitch && exit(t('settings:switchCompany'), onSwitch)}
      {!prompt && signedIn && exit(t('signOut.label'), signOut.run)}
      {exit(t(`settings:languages.${other}`), () => setLanguage(other))}
    </Group>
  );
};

export default Exits;
