import {useDeferredValue, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

/** Mounts its content after the frame that answers a tap, in slices that the next tap can interrupt. */
const Deferred = ({children}: {children: ReactNode}): ReactNode => {
  const {t} = useTranslation();
  return useDeferredValue(true, false) ? (
    children
  ) : (
    <View role="progressbar" aria-label={t('loading')} />
  );
};

export default Deferred;
