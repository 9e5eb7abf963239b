import {Box, Group, SimpleGrid, Stack, Table, Text} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {dayAt} from '../../../../domain/core/time';
import type {DamageTrace} from '../../../../domain/fleet/callables';
import type {Damage} from '../../../../domain/fleet/damage';
import type {Vehicle} from '../../../../domain/fleet/vehicles';
import {useCompany} from '../../../../src/context/CompanyContext';
import {useFindingText} from '../../../../src/hooks/fleet/useFindingText';
import {useFormat} from '../../../../src/hooks/useFormat';
import {Card, Facts, StoredImage} from '../../../components';
import VanFigure from './VanFigure';

interface Props {
  damage: Damage;
  van: Vehicle;
  trace: DamageTrace;
}

const Claim = ({damage, van, trace}: Props): ReactNode => {
  const {t} = useTranslation(['fleet', 'inspection']);
  const {org} = useCompany();
  const format = useFormat();
  const text = useFindingText();
  // Paper outlives "today", so every time carries its full date.
  const dated = (at: number): string =>
    `${format.day(dayAt(at, org.timezone), 'withYear')}, ${format.time(at)}`;
  const {repair} = damage;
  const facts = [
    {label: t('fields.van'), value: [van.label, van.type].filter(Boolean).join(' · ')},
    {label: t('fields.plate'), value: van.plate},
    {label: t('fields.vin'), value: van.vin},
    {label: t('claim.where'), value: t(`inspection:sides.${damage.side}`)},
    {label: t('claim.what'), value: damage.note},
    {label: t('claim.reportedBy'), value: `${damage.reporterName} · ${dated(damage.reportedAt)}`},
    {
      label: t('claim.repaired'),
      value: repair && [repair.note, repair.name, dated(repair.at)].join(' · '),
    },
  ];
  const photos = [
    {label: t('trace.before'), sighting: trace.before},
    {label: t('trace.found'), sighting: trace.found},
    {label: t('inspection:damage.closeUp'), sighting: {...trace.found, photoId: damage.photoId}},
  ];
  return (
    <>
      <Card>
        <Group>
          <Box flex="3 1 300px">
            <Facts facts={facts} />
          </Box>
          <Box flex="2 1 200px">
            <VanFigure spot={damage} />
          </Box>
        </Group>
      </Card>
      <Card title={t('claim.photos')}>
        <SimpleGrid cols={{base: 1, xs: 3}}>
          {photos.map(({label, sighting}) => (
            <Stack key={label} gap={4} style={{breakInside: 'avoid'}}>
              <Text size="sm" fw={700}>
                {label}
              </Text>
              {sighting?.photoId ? (
                <>
                  <StoredImage id={sighting.photoId} label={label} height={200} />
                  <Text size="sm">{dated(sighting.at)}</Text>
                  <Text size="xs" c="dimmed">
                    {t(`inspection:phases.${sighting.phase}`)} · {sighting.name}
                  </Text>
                </>
              ) : (
                <Text size="sm" c="dimmed">
                  {t('inspection:report.noPhoto')}
                </Text>
              )}
            </Stack>
          ))}
        </SimpleGrid>
      </Card>
      <Card title={t(trace.before ? 'trace.between' : 'trace.weekBefore')}>
        {trace.custody.length === 0 ? (
          <Text size="sm">{t('trace.nobody')}</Text>
        ) : (
          <Table
            data={{
              head: [t('claim.date'), t('claim.person'), t('claim.record')],
              body: trace.custody.map(entry => [
                format.day(entry.date, 'withYear'),
                entry.name,
                text.custody(entry),
              ]),
            }}
          />
        )}
      </Card>
    </>
  );
};

export default Claim;
