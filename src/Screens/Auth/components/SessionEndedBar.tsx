import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, Stack, Text} from '../../../Components';
import {GUTTER} from '../../../constant/measures';
import {useServices} from '../../../context/ServicesContext';
import {useColors} from '../../../hooks/useColors';

const SessionEndedBar = ({email}: {email: string}): ReactNode => {
  const {t} = useTranslation('access');
  const {session} = useServices();
  return (
    <Stack row style={[styles.bar, {backgroundColor: useColors().cautionTint}]}>
      <Stack grow gap={0} role="status">
        <Text variant="label" color="caution">
          {t('ended.title')}
        </Text>
        <Text variant="caption" color="caution">
          {t('ended.detail')}
        </Text>
      </Stack>
      <Button
        compact
        label={t('signIn.again')}
        onPress={() => session.prompt.set({step: 'password', email})}
      />
    </Stack>
  );
};

const styles = StyleSheet.create({bar: {paddingHorizontal: GUTTER, paddingVertical: 8}});

export default SessionEndedBar;
