import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Text, Touch} from '../../../Components';
import {radius} from '../../../constant/measures';
import {useCompany} from '../../../context/CompanyContext';
import {useColors} from '../../../hooks/useColors';

const FROM_THE_ROAD = ['gotIt', 'onMyWay', 'runningLate', 'needRescue', 'routeDone'] as const;
const FROM_THE_DESK = ['gotIt', 'stopsLeft', 'helpComing', 'callMe'] as const;

const QuickReplies = ({onPick}: {onPick(text: string): void}): ReactNode => {
  const {t} = useTranslation('chat');
  const colors = useColors();
  const replies = useCompany().can('readAll', 'dispatch') ? FROM_THE_DESK : FROM_THE_ROAD;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.row}>
      {replies.map(reply => (
        <Touch key={reply} onPress={() => onPick(t(`quickReplies.${reply}`))}>
          <View style={[styles.chip, {backgroundColor: colors.accentTint}]}>
            <Text variant="label" color="accent">
              {t(`quickReplies.${reply}`)}
            </Text>
          </View>
        </Touch>
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  row: {gap: 8, paddingHorizontal: 12, paddingTop: 4},
  chip: {paddingHorizontal: 16, paddingVertical: 8, borderRadius: radius.pill},
});

export default QuickReplies;
