import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler, Platform, StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';
import {Button, IconButton, Logo, Screen, Stack, Text} from '../../Components';
import {useServices} from '../../context/ServicesContext';
import {useSignOut} from '../../hooks/account/useSignOut';
import {useObserved} from '../../hooks/useObserved';
import {prefer} from '../../redux/preferencesSlice';
import {canGoBack, type Prompt} from '../../services/account/prompt';
import Backdrop from './components/Backdrop';
import ChallengeStep from './components/ChallengeStep';
import EnrolStep from './components/EnrolStep';
import FormStep from './components/FormStep';
import SaveCodesStep from './components/SaveCodesStep';

function stepFor(prompt: Prompt): ReactNode {
  switch (prompt.step) {
    case 'code':
      return <ChallengeStep challenge={prompt} />;
    case 'enrol':
      return <EnrolStep />;
    case 'saveCodes':
      return <SaveCodesStep issue={prompt.issue} />;
    default:
      return <FormStep prompt={prompt} />;
  }
}

interface Props {
  prompt: Prompt;
  /** The user has another company, which may not ask this of them. */
  canSwitch?: boolean;
}

/** The frame of every step of signing in, with the ways out of it. */
const PromptScreen = ({prompt, canSwitch}: Props): ReactNode => {
  const {t, i18n} = useTranslation(['access', 'common', 'settings']);
  const {session} = useServices();
  const dispatch = useDispatch();
  const signOut = useSignOut();
  const signedIn = useObserved(session.state).phase === 'signedIn';
  const chosen = useObserved(session.prompt);
  const hasBack = canGoBack(chosen, signedIn);
  const language = i18n.language === 'es' ? 'en' : 'es';

  useEffect(() => {
    if (!hasBack || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      session.prompt.set(null);
      return true;
    });
    return () => subscription.remove();
  }, [hasBack, session]);

  return (
    <Screen key={prompt.step}>
      <Backdrop />
      <Stack row gap={10} style={styles.bar}>
        {hasBack ? (
          <IconButton
            icon="chevron-back"
            fill="neutralTint"
            label={t('common:back')}
            onPress={() => session.prompt.set(null)}
          />
        ) : (
          <Logo size={34} />
        )}
        <Text variant="header" color="brandText" grow>
          Vanward
        </Text>
        <Button
          look="link"
          icon="globe-outline"
          label={t(`settings:languages.${language}`)}
          onPress={() => dispatch(prefer({language}))}
        />
      </Stack>
      {stepFor(prompt)}
      {signedIn && !chosen && (
        <Stack row wrap justify="center" gap={16}>
          {canSwitch && (
            <Button
              look="link"
              label={t('settings:switchCompany')}
              onPress={() => dispatch(prefer({activeOrgId: null}))}
            />
          )}
          <Button look="link" label={t('signOut.label')} onPress={signOut} />
        </Stack>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({bar: {minHeight: 48}});

export default PromptScreen;
