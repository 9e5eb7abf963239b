import {Avatar, Button, Menu, Text, useMantineColorScheme} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  IoCheckmark,
  IoChevronDown,
  IoHelpBuoyOutline,
  IoKeyOutline,
  IoLogOutOutline,
  IoShieldCheckmarkOutline,
} from 'react-icons/io5';
import {useCompany} from '../../src/context/CompanyContext';
import {useServices} from '../../src/context/ServicesContext';
import {usePasswordChange} from '../../src/hooks/account/usePasswordChange';
import {useTwoFactor} from '../../src/hooks/account/useTwoFactor';
import {useAction} from '../../src/hooks/useAction';
import {LANGUAGES} from '../../src/i18n/resources';
import {Status} from '../components';
import {useMayLeave} from '../hooks/useDiscardGuard';
import {useActiveOrgId, useLanguage} from '../hooks/usePreferences';

const SCHEMES = ['auto', 'light', 'dark'] as const;

interface ChoicesProps<Value> {
  label: string;
  options: {value: Value; label: string}[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

const Choices = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoicesProps<Value>): ReactNode => (
  <>
    <Menu.Divider />
    <Menu.Label>{label}</Menu.Label>
    {options.map(option => (
      <Menu.Item
        key={option.value}
        aria-current={option.value === value}
        rightSection={option.value === value && <IoCheckmark aria-hidden />}
        onClick={() => onChange(option.value)}>
        {option.label}
      </Menu.Item>
    ))}
  </>
);

const AccountMenu = (): ReactNode => {
  const {t} = useTranslation(['settings', 'access', 'common']);
  const {me, org, account} = useCompany();
  const {session} = useServices();
  const [, chooseOrg] = useActiveOrgId();
  const [language, setLanguage] = useLanguage();
  const {colorScheme, setColorScheme} = useMantineColorScheme();
  const {on, codesLeft, enrol, renewCodes} = useTwoFactor();
  const changePassword = usePasswordChange('panel');
  const mayLeave = useMayLeave();
  const signOut = useAction(async () => (await mayLeave()) && session.signOut());
  return (
    <Menu position="bottom-end" width={304} shadow="md" withInitialFocusPlaceholder={false}>
      <Menu.Target>
        <Button
          variant="subtle"
          px={8}
          aria-label={t('accountMenu', {name: me.displayName})}
          leftSection={<Avatar name={me.displayName} color="accent" size={28} aria-hidden />}
          rightSection={<IoChevronDown aria-hidden />}>
          <Text span size="sm" fw={600} maw={180} truncate visibleFrom="sm">
            {me.displayName}
          </Text>
        </Button>
      </Menu.Target>
      <Menu.Dropdown mah="calc(100vh - 72px)" style={{overflowY: 'auto'}}>
        <Menu.Label style={{overflowWrap: 'anywhere'}}>
          {me.email} · {t(`common:roles.${me.role}`)}
        </Menu.Label>
        {on ? (
          <Menu.Item leftSection={<IoHelpBuoyOutline size={18} aria-hidden />} onClick={renewCodes}>
            {t('codes.title')}
            <Text span display="block" size="xs" c={codesLeft > 0 ? 'dimmed' : 'caution'}>
              {t('twoFactor.isOn')} · {t('codes.left', {count: codesLeft})}
            </Text>
          </Menu.Item>
        ) : (
          <Menu.Item
            leftSection={<IoShieldCheckmarkOutline size={18} aria-hidden />}
            rightSection={<Status label={t('twoFactor.off')} />}
            onClick={enrol}>
            {t('twoFactor.title')}
          </Menu.Item>
        )}
        <Menu.Item leftSection={<IoKeyOutline size={18} aria-hidden />} onClick={changePassword}>
          {t('password.title')}
        </Menu.Item>
        {account.memberships.length > 1 && (
          <Choices
            label={t('switchCompany')}
            options={account.memberships.map(({orgId, orgName, role}) => ({
              value: orgId,
              label: `${orgName} · ${t(`common:roles.${role}`)}`,
            }))}
            value={org.id}
            onChange={async orgId => orgId !== org.id && (await mayLeave()) && chooseOrg(orgId)}
          />
        )}
        <Choices
          label={t('language')}
          options={LANGUAGES.map(value => ({value, label: t(`languages.${value}`)}))}
          value={language}
          onChange={setLanguage}
        />
        <Choices
          label={t('appearance')}
          options={SCHEMES.map(value => ({value, label: t(`appearances.${value}`)}))}
          value={colorScheme}
          onChange={setColorScheme}
        />
        <Menu.Divider />
        <Menu.Item
          c="danger"
          leftSection={<IoLogOutOutline size={18} aria-hidden />}
          onClick={signOut.run}>
          {t('access:signOut.label')}
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
};

export default AccountMenu;
