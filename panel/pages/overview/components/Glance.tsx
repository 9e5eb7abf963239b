import {Alert, Group, NavLink, Text, ThemeIcon} from '@mantine/core';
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
import {compareText} from '../../../../domain/core/text';
import type {Tone} from '../../../../src/constant/colors';
import {useCompany} from '../../../../src/context/CompanyContext';
import {Card, Empty, Figures, ImportButton, Loaded} from '../../../components';
import {useGlance, type Concern} from '../hooks/useGlance';

const LOOKS: Record<Concern['name'], [IconType, Tone]> = {
  calledOut: [IoAlertCircleOutline, 'danger'],
  noDriver: [IoPersonAddOutline, 'danger'],
  noVan: [IoBusOutline, 'caution'],
  timeOff: [IoCalendarOutline, 'accent'],
  moreTimeOff: [IoCalendarOutline, 'accent'],
  vansOut: [IoConstructOutline, 'caution'],
};

/** More than fit on a line. */
const MOST_NAMED = 30;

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
          {subjects.filter(Boolean).sort(compareText).slice(0, MOST_NAMED).join(', ')}
        </Text>
      }
      leftSection={
        <ThemeIcon variant="light" color={tone} size={40}>
          <Icon size={20} aria-hidden />
        </ThemeIcon>
      }
      rightSection={<IoChevronForward aria-hidden />}
      px={{base: 0, xs: 'sm'}}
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
                <ImportButton main label={t('setUp.routes.action')} />
              </Group>
            </Alert>
          )}
          <Figures
            figures={figures.map(({name, done, total}) => ({
              label: t(`glance.figures.${name}`),
              value: done,
              suffix: t('glance.of', {total}),
              share: done / total,
            }))}
          />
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
