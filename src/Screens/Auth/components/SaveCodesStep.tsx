import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Banner, Button, Skeleton, Stack, Text} from '../../../Components';
import {radius} from '../../../constant/measures';
import {useServices} from '../../../context/ServicesContext';
import {useSecret} from '../../../hooks/account/useSecret';
import {useColors} from '../../../hooks/useColors';
import BadgeCard from './BadgeCard';
import CopyButton from './CopyButton';

const CODE_WIDTH = 120;

const SaveCodesStep = ({issue}: {issue(): Promise<string[]>}): ReactNode => {
  const {t} = useTranslation(['access', 'common']);
  const {session} = useServices();
  const {accentTint} = useColors();
  // Large text gets one column, so that no code is broken.
  const flexBasis = CODE_WIDTH * useWindowDimensions().fontScale;
  const {value: codes, failure} = useSecret(issue);
  const close = (): void => session.prompt.set(null);
  return (
    <BadgeCard icon="key" title={t('codes.title')} message={t('codes.why')}>
      {!codes && !failure && <Skeleton />}
      {failure && (
        <>
          <Banner tone="caution" {...failure} />
          <Button look="quiet" label={t('common:cancel')} onPress={close} />
        </>
      )}
      {codes && (
        <>
          <Stack row wrap role="list" aria-label={t('codes.list')}>
            {codes.map(code => (
              <View
                key={code}
                role="listitem"
                style={[styles.box, {flexBasis, backgroundColor: accentTint}]}>
                <Text variant="label" center selectable style={styles.spaced}>
                  {code}
                </Text>
              </View>
            ))}
          </Stack>
          <Banner tone="caution" message={t('codes.once')} />
          <CopyButton label={t('codes.copy')} text={codes.join('\n')} />
          <Button label={t('codes.saved')} onPress={close} />
        </>
      )}
    </BadgeCard>
  );
};

const styles = StyleSheet.create({
  box: {
    flexGrow: 1,
    minWidth: '46%',

    paddingVertical: 10,
    borderRadius: radius.tag,
  },
  spaced: {letterSpacing: 0.5},
});

export default SaveCodesStep;
