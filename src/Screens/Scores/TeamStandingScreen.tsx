import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Denied, Screen} from '../../Components';
import {useCompany} from '../../context/CompanyContext';
import AwardButton from './components/AwardButton';
import TeamWeeks from './components/TeamWeeks';

const TeamStandingScreen = (): ReactNode => {
  const {t} = useTranslation('scores');
  const {can} = useCompany();
  return (
    <Screen title={t('titles.standing')} actions={<AwardButton />} scroll={false}>
      {can('readAll', 'scores') ? <TeamWeeks /> : <Denied />}
    </Screen>
  );
};

export default TeamStandingScreen;
