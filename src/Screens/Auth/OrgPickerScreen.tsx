import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import type {Membership} from '../../../domain/access/records';
import {Button, EmptyState, Group, Row, Screen} from '../../Components';
import {useSignOut} from '../../hooks/account/useSignOut';
import {prefer} from '../../redux/preferencesSlice';

const OrgPickerScreen = ({memberships}: {memberships: Membership[]}): ReactNode => {
  const {t} = useTranslation(['access', 'common']);
  const dispatch = useDispatch();
  const signOut = useSignOut();
  return (
    <Screen
      title={t('picker.title')}
      footer={<Button look="quiet" label={t('signOut.label')} onPress={signOut} />}>
      {memberships.length === 0 && (
        <EmptyState
          icon="business-outline"
          title={t('picker.none')}
          message={t('picker.noneDetail')}
        />
      )}
      <Group>
        {memberships.map(({orgId, orgName, role}) => (
          <Row
            key={orgId}
            icon="business-outline"
            title={orgName}
            subtitle={t(`common:roles.${role}`)}
            onPress={() => dispatch(prefer({activeOrgId: orgId}))}
          />
        ))}
      </Group>
    </Screen>
  );
};

export default OrgPickerScreen;
