import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {Stack, Text} from '../../../Components';
import {useKeyboardShown} from '../../../hooks/useKeyboardShown';
import VanArt from './VanArt';

/** Gives its room to the form while the keyboard is up. */
const Headline = (): ReactNode => {
  const {t} = useTranslation('access');
  const {width, height} = useWindowDimensions();
  const variant = width < 390 ? 'title' : 'headline';
  if (useKeyboardShown()) return null;
  return (
    <Stack row style={{paddingVertical: height < 700 ? 0 : 32}}>
      <Text variant={variant} grow>
        {t('signIn.headline')}
        {'\n'}
        <Text variant={variant} color="accent">
          {t('signIn.headlineAccent')}
        </Text>
      </Text>
      <VanArt width={Math.min(width * 0.31, 170)} />
    </Stack>
  );
};

export default Headline;
