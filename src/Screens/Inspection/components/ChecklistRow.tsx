import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {shallowEqual} from 'react-redux';
import type {DraftItem} from '../../../../domain/fleet/inspectionDraft';
import {isCriticalFailure, MAX_FINDING_NOTE} from '../../../../domain/fleet/inspections';
import {Icon, Stack, Text, TextField, Touch} from '../../../Components';
import {radius} from '../../../constant/measures';
import {useItemName} from '../../../hooks/fleet/useItemName';
import {useColors} from '../../../hooks/useColors';
import StopBanner from './StopBanner';

const ANSWERS = [
  {pass: false, word: 'checklist.fail', icon: 'close', fill: 'dangerFill'},
  {pass: true, word: 'checklist.pass', icon: 'checkmark', fill: 'successFill'},
] as const;

interface Props {
  item: DraftItem;
  /** The van already has an open defect for it. */
  reported: boolean;
  missed: boolean;
  onChange(answer: Partial<DraftItem>): void;
}

const ChecklistRow = ({item, reported, missed, onChange}: Props): ReactNode => {
  const {t} = useTranslation('inspection');
  const colors = useColors();
  const name = useItemName()(item);
  const remarks = [
    missed && t('checklist.missed'),
    item.critical && t('checklist.critical'),
    reported && t('checklist.reported'),
  ].filter(Boolean);
  return (
    <Stack gap={10} style={styles.row}>
      <Stack row>
        <Stack grow gap={0}>
          <Text variant="strong">{name}</Text>
          {remarks.length > 0 && (
            <Text variant="caption" color={missed ? 'danger' : reported ? 'caution' : 'secondary'}>
              {remarks.join(' · ')}
            </Text>
          )}
        </Stack>
        <Stack row gap={6} role="radiogroup" aria-label={name}>
          {ANSWERS.map(({pass, word, icon, fill}) => {
            const chosen = item.pass === pass;
            const color = chosen ? 'onFill' : 'neutral';
            return (
              <Touch
                key={word}
                role="radio"
                aria-checked={chosen}
                haptic={isCriticalFailure({...item, pass}) ? 'warning' : 'choice'}
                onPress={() => onChange({pass})}
                style={[styles.answer, {backgroundColor: colors[chosen ? fill : 'neutralTint']}]}>
                <Icon name={icon} size={16} color={color} />
                <Text variant="label" color={color} maxFontSizeMultiplier={1.3}>
                  {t(word)}
                </Text>
              </Touch>
            );
          })}
        </Stack>
      </Stack>
      {isCriticalFailure(item) && <StopBanner reason="criticalDefect" />}
      {item.pass === false && (
        <TextField
          label={t('checklist.note')}
          aria-label={`${name}: ${t('checklist.note')}`}
          value={item.note}
          maxLength={MAX_FINDING_NOTE}
          onChangeText={note => onChange({note})}
        />
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({
  row: {paddingHorizontal: 12, paddingVertical: 8},
  answer: {
    alignItems: 'center',
    minWidth: 56,
    paddingHorizontal: 6,
    paddingVertical: 5,
    borderRadius: radius.control,
  },
});

// `onChange` edits the latest draft by the item's key, so an older one serves as well as a new one.
export default memo(ChecklistRow, (before, now) =>
  shallowEqual({...before, onChange: now.onChange}, now),
);
