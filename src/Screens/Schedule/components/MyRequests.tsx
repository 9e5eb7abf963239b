import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState, Loaded, Stack, Text} from '../../../Components';
import {useCompany} from '../../../context/CompanyContext';
import {useMyRequests} from '../hooks/useMyRequests';
import MyRequestCard from './MyRequestCard';

const MyRequests = (): ReactNode => {
  const {t} = useTranslation(['schedule', 'common']);
  const {today} = useCompany();
  const requests = useMyRequests();
  return (
    <Loaded source={requests}>
      {all => {
        const groups = [
          {title: t('timeOff.coming'), items: all.filter(({end}) => end >= today).reverse()},
          {title: t('timeOff.past'), items: all.filter(({end}) => end < today)},
        ].filter(({items}) => items.length > 0);
        return (
          <>
            {groups.map(({title, items}) => (
              <Stack key={title} gap={10}>
                <Text variant="overline" role="heading" aria-level={2}>
                  {title}
                </Text>
                {items.map(request => (
                  <MyRequestCard key={request.id} request={request} />
                ))}
              </Stack>
            ))}
            {all.length === 0 && (
              <EmptyState
                icon="airplane-outline"
                title={t('timeOff.empty')}
                message={t('timeOff.emptyDetail')}
              />
            )}
            {requests.loadMore && (
              <Button look="link" label={t('common:loadMore')} onPress={requests.loadMore} />
            )}
          </>
        );
      }}
    </Loaded>
  );
};

export default memo(MyRequests);
