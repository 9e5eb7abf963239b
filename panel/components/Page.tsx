import {Anchor, Box, Group, Stack, Text, Title} from '@mantine/core';
import {useDocumentTitle} from '@mantine/hooks';
import type {ReactNode} from 'react';
import {IoChevronBack} from 'react-icons/io5';
import {Link} from 'react-router';
import classes from './Page.module.css';

interface Props {
  title: string;
  summary?: string;
  /** The page above one that has no place in the side bar. */
  back?: {label: string; to: string};
  actions?: ReactNode;
  children: ReactNode;
}

const Page = ({title, summary, back, actions, children}: Props): ReactNode => {
  useDocumentTitle(`${title} · Vanward`);
  return (
    <Stack maw={1400} mx="auto">
      <Group align="flex-end" style={{rowGap: 12}}>
        <Box flex="1 1 320px" miw={0}>
          {back && (
            <Anchor
              component={Link}
              to={back.to}
              size="sm"
              fw={600}
              className={`${classes.back} no-print`}>
              <IoChevronBack aria-hidden />
              {back.label}
            </Anchor>
          )}
          <Title order={1} size={24}>
            {title}
          </Title>
          {summary && (
            <Text c="dimmed" size="sm" maw={720}>
              {summary}
            </Text>
          )}
        </Box>
        {actions && <div className={`${classes.actions} no-print`}>{actions}</div>}
      </Group>
      {children}
    </Stack>
  );
};

export default Page;
