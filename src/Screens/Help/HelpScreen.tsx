import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppVersion,
  Card,
  Group,
  Icon,
  Row,
  Screen,
  SearchField,
  Stack,
  Text,
} from '../../Components';
import {useCompany} from '../../context/CompanyContext';
import {useNavigate} from '../../Navigations/useNavigate';
import Answers from './components/Answers';
import ReachDispatch from './components/ReachDispatch';

const HelpScreen = (): ReactNode => {
  const {t} = useTranslation(['help', 'fuel', 'home']);
  const {can} = useCompany();
  const navigate = useNavigate();
  const [search, setSearch] = useState('');
  return (
    <Screen title={t('titles.help')}>
      <Card tint="accent">
        <Stack row gap={12}>
          <Stack grow gap={2}>
            <Text variant="title">
              {t('hero.lead')}{' '}
              <Text variant="title" color="accent">
                {t('hero.emphasis')}
              </Text>
            </Text>
            <Text color="secondary">{t('hero.detail')}</Text>
          </Stack>
          <Icon name="help-buoy" size={56} color="accent" />
        </Stack>
        <ReachDispatch />
      </Card>
      <Group title={t('onTheRoad')}>
        {can('readOwn', 'fuel') && (
          <Row
            icon="speedometer-outline"
            tone="success"
            title={t('fuel:titles.stations')}
            subtitle={t('fuelDetail')}
            onPress={() => navigate.to('FuelStations')}
          />
        )}
        <Row
          icon="cloud-upload-outline"
          tone="neutral"
          title={t('home:titles.unsent')}
          subtitle={t('unsentDetail')}
          onPress={() => navigate.to('Unsent')}
        />
      </Group>
      <Stack>
        <Text variant="overline" role="heading" aria-level={2}>
          {t('quickAnswers')}
        </Text>
        <SearchField label={t('search')} value={search} onChange={setSearch} />
        <Answers search={search} />
      </Stack>
      <AppVersion />
    </Screen>
  );
};

export default HelpScreen;
