import {Group, Paper, SimpleGrid, Text, ThemeIcon, Title} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FILE_KINDS} from '../../../../domain/imports/recognize';
import {useCompany} from '../../../../src/context/CompanyContext';
import {useWording} from '../../../../src/hooks/useWording';
import {reviews} from '../reviews';

/** The kinds of file that this person may import, and what each one does. */
const FileGuide = (): ReactNode => {
  const {t} = useTranslation('imports');
  const {can} = useCompany();
  const wording = useWording();
  return (
    <>
      <Title order={2} size={16} fw={700} mt="xs">
        {t('guide.title')}
      </Title>
      <SimpleGrid cols={{base: 1, sm: 2, lg: 3}}>
        {FILE_KINDS.map(({kind}) => {
          const review = reviews[kind];
          if (!review || !can(...review.needs)) return null;
          return (
            <Paper key={kind} withBorder radius="lg" p="md">
              <Group wrap="nowrap" align="flex-start" gap="sm">
                <ThemeIcon variant="light" color="accent" size={40}>
                  <review.Icon size={20} aria-hidden />
                </ThemeIcon>
                <div>
                  <Text fw={700} size="sm">
                    {wording(review.title)}
                  </Text>
                  <Text fz={13}>{wording(`imports:guide.${kind}.does`)}</Text>
                  <Text fz={12} c="dimmed" mt={6}>
                    {wording(`imports:guide.${kind}.file`)}
                  </Text>
                </div>
              </Group>
            </Paper>
          );
        })}
      </SimpleGrid>
    </>
  );
};

export default FileGuide;
