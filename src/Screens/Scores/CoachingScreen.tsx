import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, Denied, Screen, Segmented} from '../../Components';
import {GUTTER} from '../../constant/measures';
import {useCompany} from '../../context/CompanyContext';
import {useNavigate} from '../../Navigations/useNavigate';
import NeedsList from './components/NeedsList';
import SentList from './components/SentList';

const TABS = ['needs', 'sent'] as const;
type Tab = (typeof TABS)[number];

const CoachingScreen = (): ReactNode => {
  const {t} = useTranslation('scores');
  const {can} = useCompany();
  const navigate = useNavigate();
  const [tab, setTab] = useState<Tab>('needs');
  const seesNeeds = can('readAll', 'scores') && can('readAll', 'members');
  return (
    <Screen
      title={t('titles.coaching')}
      scroll={false}
      footer={
        can('writeAll', 'coaching') && (
          <Button
            icon="create-outline"
            label={t('coaching.write')}
            onPress={() => navigate.to('CoachingComposer')}
          />
        )
      }>
      {can('readAll', 'coaching') ? (
        <>
          {seesNeeds && (
            <View style={styles.tabs}>
              <Segmented<Tab>
                label={t('titles.coaching')}
                options={TABS.map(value => ({value, label: t(`coaching.${value}`)}))}
                value={tab}
                onChange={setTab}
              />
            </View>
          )}
          {seesNeeds && tab === 'needs' ? <NeedsList /> : <SentList />}
        </>
      ) : (
        <Denied />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({tabs: {paddingHorizontal: GUTTER, paddingVertical: 6}});

export default CoachingScreen;
