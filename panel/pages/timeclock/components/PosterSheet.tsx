import {Group, List, Paper, SimpleGrid, Stack, Text, Title} from '@mantine/core';
import {QRCodeSVG} from 'qrcode.react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {dayAt} from '../../../../domain/core/time';
import type {Poster} from '../../../../domain/timeclock/callables';
import {useCompany} from '../../../../src/context/CompanyContext';
import {useFormat} from '../../../../src/hooks/useFormat';
import {LANGUAGES} from '../../../../src/i18n/resources';
import mark from '../../../mark.svg';
import classes from './PosterSheet.module.css';

const STEPS = ['open', 'choose', 'point'] as const;

/** In every language at once, since the whole team reads the same wall. */
const PosterSheet = ({poster: {value, edition, issuedAt}}: {poster: Poster}): ReactNode => {
  const {t} = useTranslation('timeclock');
  const {org} = useCompany();
  const issued = useFormat().day(dayAt(issuedAt, org.timezone), 'withYear');
  return (
    <Paper withBorder radius="lg" className={classes.sheet}>
      <Group gap="sm" wrap="nowrap">
        <img src={mark} alt="Vanward" width={40} height={40} />
        <Title order={2} fz={{base: 20, xs: 28}}>
          {org.name}
        </Title>
      </Group>
      <QRCodeSVG
        value={value}

        level="Q"
        marginSize={4}
        title={t('poster.code')}
        className={classes.code}
      />
      <SimpleGrid cols={{base: 1, xs: LANGUAGES.length}} spacing="xl" verticalSpacing="md" w="100%">
        {LANGUAGES.map(lng => (
          <Stack key={lng} lang={lng} gap={6}>
            <Title order={3} size={19}>
              {t('poster.heading', {lng})}
            </Title>
            <List type="ordered" size="sm" spacing={2}>
              {STEPS.map(step => (
                <List.Item key={step}>{t(`poster.steps.${step}`, {lng})}</List.Item>
              ))}
            </List>
          </Stack>
        ))}
      </SimpleGrid>
      <Text size="xs">{t('poster.edition', {edition, issued})}</Text>
    </Paper>
  );
};

export default PosterSheet;
