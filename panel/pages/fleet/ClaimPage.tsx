import {Button, SimpleGrid, Stack, Table, Text} from '@mantine/core';
import {useIsFetching} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoPrintOutline} from 'react-icons/io5';
import {Link, useParams} from 'react-router';
import {dayAt} from '../../../domain/core/time';
import type {DamageTrace} from '../../../domain/fleet/callables';
import type {Damage} from '../../../domain/fleet/damage';
import type {Vehicle} from '../../../domain/fleet/vehicles';
import {useCompany} from '../../../src/context/CompanyContext';
import {useDamageCase} from '../../../src/hooks/fleet/useDamageCase';
import {useFindingText} from '../../../src/hooks/fleet/useFindingText';
import {useFormat} from '../../../src/hooks/useFormat';
import {combine} from '../../../src/lib/loadable';
import {Card, Loaded, Page, StoredImage} from '../../components';
import VanFigure from './components/VanFigure';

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
    [t('fields.van'), [van.label, van.type].filter(Boolean).join(' · ')],
    [t('fields.plate'), van.plate],
    [t('fields.vin'), van.vin],
    [t('claim.where'), t(`inspection:sides.${damage.side}`)],
    [t('claim.what'), damage.note],
    [t('claim.reportedBy'), `${damage.reporterName} · ${dated(damage.reportedAt)}`],
    [t('claim.repaired'), repair && [repair.note, repair.name, dated(repair.at)].join(' · ')],
  ];
  const photos = [
    {label: t('trace.before'), sighting: trace.before},
    {label: t('trace.found'), sighting: trace.found},
    {label: t('inspection:damage.closeUp'), sighting: {...trace.found, photoId: damage.photoId}},
  ];
  return (
    <>
      <Card>
        <SimpleGrid style={{gridTemplateColumns: '3fr 2fr', alignItems: 'center'}}>
          <Table verticalSpacing={5}>
            <Table.Tbody>
              {facts.map(([name, value]) => (
                <Table.Tr key={name}>
                  <Table.Th scope="row" w={130}>
                    {name}
                  </Table.Th>
                  <Table.Td>{value || '—'}</Table.Td>
                </Table.Tr>
              ))}
            </Table.Tbody>
          </Table>
          <VanFigure spot={damage} />
        </SimpleGrid>
      </Card>
      <Card title={t('claim.photos')}>
        <SimpleGrid cols={3}>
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

const ClaimPage = (): ReactNode => {
  const {t} = useTranslation(['fleet', 'common']);
  const {org, today} = useCompany();
  const claim = combine(useDamageCase(useParams().damageId ?? ''));
  const photosLoading = useIsFetching() > 0;
  return (
    <Page
      title={t('claim.title')}
      summary={t('claim.summary', {company: org.name, date: useFormat().day(today, 'withYear')})}
      actions={
        <>
          <Button variant="default" component={Link} to="/damage">
            {t('claim.all')}
          </Button>
          <Button
            leftSection={<IoPrintOutline aria-hidden />}
            disabled={!claim.data || photosLoading}
            onClick={() => window.print()}>
            {t('common:print')}
          </Button>
        </>
      }>
      <Loaded source={claim}>
        {({facts: {damage, van}, trace}) =>
          damage && van && <Claim damage={damage} van={van} trace={trace} />
        }
      </Loaded>
    </Page>
  );
};

export default ClaimPage;
