import {NavLink, ThemeIcon} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoBusinessOutline, IoChevronForward} from 'react-icons/io5';
import type {Membership} from '../../domain/access/records';
import Doorway from './Doorway';

interface Props {
  memberships: Membership[];
  onChoose(orgId: string): void;
}

const CompanyPicker = ({memberships, onChoose}: Props): ReactNode => {
  const {t} = useTranslation(['access', 'common']);
  if (memberships.length === 0) {
    return <Doorway title={t('picker.none')} summary={t('picker.noneDetail')} />;
  }
  return (
    <Doorway title={t('picker.title')} summary={t('picker.message')}>
      {memberships.map(({orgId, orgName, role}) => (
        <NavLink
          key={orgId}
          component="button"
          label={orgName}
          description={t(`common:roles.${role}`)}
          leftSection={
            <ThemeIcon variant="light" color="accent" size={44}>
              <IoBusinessOutline size={22} aria-hidden />
            </ThemeIcon>
          }
          rightSection={<IoChevronForward aria-hidden />}
          onClick={() => onChoose(orgId)}
          fw={600}
          p="sm"
          bd="1px solid var(--divider)"
          bdrs="lg"
        />
      ))}
    </Doorway>
  );
};

export default CompanyPicker;
