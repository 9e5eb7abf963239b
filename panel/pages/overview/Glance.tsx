import {
  Alert,
  Button,
  Group,
  NavLink,
  Paper,
  Progress,
  SimpleGrid,
  Text,
  ThemeIcon,
} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {IconType} from 'react-icons';
import {
  IoAlertCircleOutline,
  IoBusOutline,
  IoCalendarOutline,
  IoCheckmarkDoneOutline,
  IoChevronForward,
  IoConstructOutline,
  IoPersonAddOutline,
} from 'react-icons/io5';
import {Link} from 'react-router';
import {compareText} from '../../../domain/core/text';
import type {Tone} from '../../../src/constant/colors';
import {useCompany} from '../../../src/context/CompanyContext';
import {Card, Empty, Loaded} from '../../components';
import {useGlance, type Concern, type Figure} from './useGlance';

const LOOKS: Record<Concern['name'], [IconType, Tone]> = {
  calledOut: [IoAlertCircleOutline, 'danger'],
  noDriver: [IoPersonAddOutline, 'danger'],
  noVan: [IoBusOutline, 'caution'],
  timeOff: [IoCalendarOutline, 'accent'],
  vansOut: [IoConstructOutline, 'caution'],
};

const FigureTile = ({name, done, total}: Figure): ReactNode => {
  const {t} = useTranslation('company');
  const label = t(`glance.figures.${name}`);
  return (
    <Paper withBorder radius="lg" p="md">
      <Text size="sm" fw={600} c="dimmed">
        {label}
      </Text>
      <Text fz={28} fw={800} mb={6}>
        {done}{' '}
        <Text span size="sm" c="dimmed" fw={600}>
          {t('glance.of', {total})}
        </Text>
      </Text>
      <Progress
        size={4}
        value={(100 * done) / total}
        color={done === total ? 'success' : 'accent'}
        aria-label={label}
      />
    </Paper>
  );
};

const ConcernRow = ({name, path, subjects}: Concern): ReactNode => {
  const {t} = useTranslation('company');
  const [Icon, tone] = LOOKS[name];
  return (
    <NavLink
      component={Link}
      to={path}
      label={<b>{t(`glance.concerns.${name}`, {count: subjects.length})}</b>}
      description={
        <Text span size="sm" lineClamp={1}>
          {subjects.filter(Boolean).sort(compareText).join(', ')}
        </Text>
      }
      leftSection={
        <ThemeIcon variant="light" color={tone} size={40}>
          <Icon size={20} aria-hidden />
        </ThemeIcon>
      }
      rightSection={<IoChevronForward aria-hidden />}
      bdrs="md"
    />
  );
};

const Glance = (): ReactNode => {
  const {t} = useTranslation('company');
  const {can} = useCompany();
  return (
    <Loaded source={useGlance()}>
      {({figures, concerns, routeCount}) => (
        <>
          {routeCount === 0 && can('writeAll', 'dispatch') && (
            <Alert role="status" color="caution" py="xs">
              <Group justify="space-between">
                <Text size="sm" fw={600}>
                  {t('glance.noRoutes')}
                </Text>
                <Button component={Link} to="/import">
                  {t('setUp.routes.action')}
                </Button>
              </Group>
            </Alert>
          )}
          <SimpleGrid cols={{base: 2, md: 4}}>
            {figures.map(figure => (
              <FigureTile key={figure.name} {...figure} />
            ))}
          </SimpleGrid>
          <Card title={t('glance.attention')}>
            <div>
              {concerns.map(concern => (
                <ConcernRow key={concern.name} {...concern} />
              ))}
              {concerns.length === 0 && (
                <Empty
                  Icon={IoCheckmarkDoneOutline}
                  tone="success"
                  title={t('glance.clear')}
                  message={t('glance.clearDetail')}
                />
              )}
            </div>
          </Card>
        </>
      )}
    </Loaded>
  );
};

export default Glance;
