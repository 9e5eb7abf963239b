import {Alert, List} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {SkippedDay} from '../../../../domain/schedule/drafts';
import {useMembers} from '../../../../src/hooks/data/useDirectory';
import {useFormat} from '../../../../src/hooks/useFormat';
import {Pager} from '../../../components';
import {usePaging} from '../../../hooks/usePaging';

interface Props {
  days: SkippedDay[];
  onClose(): void;
}

const SkippedDays = ({days, onClose}: Props): ReactNode => {
  const {t} = useTranslation(['schedule', 'common']);
  const {byId} = useMembers();
  const format = useFormat();
  const paging = usePaging(days, {pageSize: 8});
  return (
    <Alert
      color="caution"
      title={t('draft.skipped', {count: days.length})}
      withCloseButton
      closeButtonLabel={t('common:close')}
      onClose={onClose}>
      <List size="sm">
        {paging.shown.map(({memberId, date, obstacle}) => (
          <List.Item key={memberId + date}>
            {byId.get(memberId)?.displayName}, {format.day(date)}: {t(`obstacles.${obstacle}`)}
          </List.Item>
        ))}
      </List>
      <Pager {...paging} />
    </Alert>
  );
};

export default SkippedDays;
