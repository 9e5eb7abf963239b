import {NavLink, Stack, Text} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {NavLink as RouterLink} from 'react-router';
import {useCompany} from '../../src/context/CompanyContext';
import {useWording} from '../../src/hooks/useWording';
import {pages} from '../pages';
import {PAGE_GROUPS} from './panelPage';

const SideBar = ({onChoose}: {onChoose(): void}): ReactNode => {
  const {t} = useTranslation();
  const wording = useWording();
  const company = useCompany();
  const links = pages.flatMap(({path, link, allowed}) =>
    link && allowed(company) ? {...link, path} : [],
  );
  return PAGE_GROUPS.filter(group => links.some(link => link.group === group)).map(group => (
    <Stack key={group} gap={0} mb="sm">
      <Text size="xs" fw={600} c="dimmed" tt="uppercase" px="sm" py={4}>
        {t(`panel.groups.${group}`)}
      </Text>
      {links
        .filter(link => link.group === group)
        .map(({path, label, Icon}) => (
          <NavLink
            key={path}
            component={RouterLink}
            to={path}
            label={wording(label)}
            leftSection={<Icon size={18} aria-hidden />}
            onClick={onChoose}
            fw={600}
            py={{base: 10, md: 4}}
            bdrs="md"
          />
        ))}
    </Stack>
  ));
};

export default SideBar;
