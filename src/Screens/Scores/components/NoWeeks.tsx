import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {EmptyState, Loaded} from '../../../Components';
import {GUTTER} from '../../../constant/measures';
import type {Loadable} from '../../../lib/loadable';

/** Stands in for a team screen while the weeks load, and when there are none. */
const NoWeeks = ({weeks}: {weeks: Loadable<unknown>}): ReactNode => {
  const {t} = useTranslation('scores');
  return (
    <View style={styles.page}>
      <Loaded source={weeks}>
        {() => (
          <EmptyState
            icon="podium-outline"
            title={t('team.empty')}
            message={t('team.emptyDetail')}
          />
        )}
      </Loaded>
    </View>
  );
};

const styles = StyleSheet.create({page: {padding: GUTTER}});

export default NoWeeks;
