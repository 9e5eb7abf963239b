import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {AppVersion, Avatar, Button, Group, Row, Screen, SwitchRow} from '../../Components';
import {useCompany} from '../../context/CompanyContext';
import {useSignOut} from '../../hooks/account/useSignOut';
import {LANGUAGES} from '../../i18n/resources';
import {useNavigate} from '../../Navigations/useNavigate';
import {prefer} from '../../redux/preferencesSlice';
import {usePreference} from '../../redux/store';
import ChoiceRow from './components/ChoiceRow';
import HidePhoneRow from './components/HidePhoneRow';
import SecurityGroup from './components/SecurityGroup';

const SettingsScreen = (): ReactNode => {
  const {t} = useTranslation(['settings', 'access', 'common']);
  const {me, org, account} = useCompany();
  const dispatch = useDispatch();
  const navigate = useNavigate();
  const asPhone = {value: 'system', label: t('appearances.auto')} as const;
  return (
    <Screen title={t('titles.settings')} muted>
      <Group>
        <Row
          leading={<Avatar name={me.displayName} size={48} />}
          title={me.displayName}
          subtitle={me.email}
        />
        {account.memberships.length > 1 && (
          <ChoiceRow
            icon="swap-horizontal-outline"
            label={t('switchCompany')}
            options={account.memberships.map(({orgId, orgName, role}) => ({
              value: orgId,
              label: orgName,
              detail: t(`common:roles.${role}`),
            }))}
            value={org.id}
            onChange={activeOrgId => dispatch(prefer({activeOrgId}))}
          />
        )}
      </Group>
      <SecurityGroup />
      <Group title={t('groups.contact')}>
        <Row
          icon="notifications-outline"
          tone="neutral"
          title={t('notifications')}
          onPress={() => navigate.to('NotificationSettings')}
        />
        <HidePhoneRow />
      </Group>
      <Group title={t('groups.phone')}>
        <ChoiceRow
          icon="language-outline"
          label={t('language')}
          options={[asPhone, ...LANGUAGES.map(value => ({value, label: t(`languages.${value}`)}))]}
          value={usePreference('language')}
          onChange={language => dispatch(prefer({language}))}
        />
        <ChoiceRow
          icon="contrast-outline"
          label={t('appearance')}
          options={[
            asPhone,
            {value: 'light', label: t('appearances.light')},
            {value: 'dark', label: t('appearances.dark')},
          ]}
          value={usePreference('appearance')}
          onChange={appearance => dispatch(prefer({appearance}))}
        />
        <SwitchRow
          icon="phone-portrait-outline"
          title={t('haptics')}
          value={usePreference('haptics')}
          onChange={haptics => dispatch(prefer({haptics}))}
        />
      </Group>
      <Button
        look="dangerTinted"
        icon="log-out-outline"
        label={t('access:signOut.label')}
        onPress={useSignOut()}
      />
      <AppVersion />
    </Screen>
  );
};

export default SettingsScreen;
