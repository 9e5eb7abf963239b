import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../Components';
import {useCompany} from '../../../context/CompanyContext';
import {useNavigate} from '../../../Navigations/useNavigate';

const AwardButton = ({memberId = ''}: {memberId?: string}): ReactNode => {
  const {t} = useTranslation('scores');
  const navigate = useNavigate();
  return (
    useCompany().can('writeAll', 'scores') && (
      <IconButton
        icon="ribbon-outline"
        label={t('award.title')}
        onPress={() => navigate.to('AwardBadge', {memberId})}
      />
    )
  );
};

export default AwardButton;
