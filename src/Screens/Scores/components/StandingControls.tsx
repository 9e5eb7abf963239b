import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Metric} from '../../../../domain/scores/records';
import {Button, PickerSheet, SearchField, Segmented, Stack} from '../../../Components';
import type {StandingView} from '../../../hooks/scores/useStandingView';

const StandingControls = ({view, metrics}: {view: StandingView; metrics: Metric[]}): ReactNode => {
  const {t} = useTranslation('scores');
  const [choosing, setChoosing] = useState(false);
  const sortedBy = view.metric?.label ?? t('standing');
  return (
    <Stack gap={10}>
      <Segmented
        label={t('team.show')}
        options={view.groupOptions}
        value={view.group}
        onChange={group => view.change({group})}
      />
      <SearchField
        label={t('team.search')}
        value={view.search}
        onChange={search => view.change({search})}
      />
      <Stack row wrap gap={0} justify="space-between" style={styles.sorting}>
        <Button
          look="link"
          icon="filter"
          label={t('team.sortedBy', {metric: sortedBy})}
          onPress={() => setChoosing(true)}
        />
        <Button
          look="link"
          icon="swap-vertical"
          label={t(view.worstFirst ? 'team.worstFirst' : 'team.bestFirst')}
          onPress={() => view.change({worstFirst: !view.worstFirst})}
        />
      </Stack>
      {choosing && (
        <PickerSheet
          label={t('team.sortBy')}
          options={[
            {value: '', label: t('standing')},
            ...metrics.map(({key, label}) => ({value: key, label})),
          ]}
          value={view.metric?.key ?? ''}
          onChange={key => view.change({metricKey: key || null})}
          onClose={() => setChoosing(false)}
        />
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({sorting: {marginVertical: -6}});

export default StandingControls;
