import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Membership} from '../../../domain/access/records';
import {Button, Card, EmptyState, Icon, IconTile, Screen, Stack, Text} from '../../Components';
import {radius} from '../../constant/measures';
import {useSignOut} from '../../hooks/account/useSignOut';
import Backdrop from './components/Backdrop';

interface Props {
  memberships: Membership[];
  onChoose(orgId: string): void;
}

const OrgPickerScreen = ({memberships, onChoose}: Props): ReactNode => {
  const {t} = useTranslation(['access', 'common']);
  const footer = <Button look="quiet" label={t('signOut.label')} onPress={useSignOut()} />;
  if (memberships.length === 0) {
    return (
      <Screen footer={footer}>
        <Stack grow justify="center">
          <EmptyState
            icon="business-outline"
            title={t('picker.none')}
            message={t('picker.noneDetail')}
          />
        </Stack>
      </Screen>
    );
  }
  return (
    <Screen footer={footer}>
      <Backdrop />
      <Stack gap={6} style={styles.heading}>
        <Text variant="headline" role="heading">
          {t('picker.title')}
        </Text>
        <Text color="secondary">{t('picker.message')}</Text>
      </Stack>
      {memberships.map(({orgId, orgName, role}) => (
        <Card key={orgId} onPress={() => onChoose(orgId)} style={styles.card}>
          <IconTile icon="business-outline" size={52} square />
          <Stack grow gap={2}>
            <Text variant="section">{orgName}</Text>
            <Text variant="secondary">{t(`common:roles.${role}`)}</Text>
          </Stack>
          <Icon name="chevron-forward" color="secondary" />
        </Card>
      ))}
    </Screen>
  );
};

const styles = StyleSheet.create({
  heading: {paddingTop: 32, paddingBottom: 8},
  card: {flexDirection: 'row', alignItems: 'center', gap: 14, borderRadius: radius.pill},
});

export default OrgPickerScreen;
