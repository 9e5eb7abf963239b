import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppVersion, Button, Loaded, Screen, Stack, Text} from '../../Components';
import {useSignOut} from '../../hooks/account/useSignOut';
import type {Loadable} from '../../lib/loadable';
import Backdrop from './components/Backdrop';
import VanArt from './components/VanArt';

/** Shown until the account is known. If it can't be had, says why. */
const LaunchScreen = ({source}: {source?: Loadable<unknown>}): ReactNode => {
  const {t} = useTranslation('access');
  const signOut = useSignOut();
  if (source && source.status !== 'loading' && source.status !== 'ready') {
    return (
      <Screen footer={<Button look="quiet" label={t('signOut.label')} onPress={signOut} />}>
        <Stack grow justify="center">
          <Loaded source={source}>{() => null}</Loaded>
        </Stack>
      </Screen>
    );
  }
  return (
    <Screen>
      <Backdrop />
      <Stack grow align="center" justify="center">
        <VanArt width={170} />
        <Text
          variant="headline"
          color="brandText"
          role="heading"
          allowFontScaling={false}
          style={styles.wordmark}>
          Vanward
        </Text>
        <Text variant="overline" center>
          {t('tagline')}
        </Text>
      </Stack>
      <AppVersion />
    </Screen>
  );
};

const styles = StyleSheet.create({wordmark: {fontSize: 52, lineHeight: 64}});

export default LaunchScreen;
