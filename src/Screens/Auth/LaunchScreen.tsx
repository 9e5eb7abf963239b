import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Loaded, Logo, Screen, Stack, Text} from '../../Components';
import {useSignOut} from '../../hooks/account/useSignOut';
import type {Loadable} from '../../lib/loadable';

/** Shown until the account is known. If it can't be had, says why. */
const LaunchScreen = ({source}: {source?: Loadable<unknown>}): ReactNode => {
  const {t} = useTranslation('access');
  const signOut = useSignOut();
  const stuck = source && source.status !== 'loading' && source.status !== 'ready';
  return (
    <Screen footer={stuck && <Button look="quiet" label={t('signOut.label')} onPress={signOut} />}>
      <Stack grow align="center" justify="center" gap={12}>
        {stuck ? (
          <Loaded source={source}>{() => null}</Loaded>
        ) : (
          <>
            <Logo size={88} />
            <Text variant="headline" color="brandText" role="heading">
              Vanward
            </Text>
            <Text variant="overline" center>
              {t('tagline')}
            </Text>
          </>
        )}
      </Stack>
    </Screen>
  );
};

export default LaunchScreen;
