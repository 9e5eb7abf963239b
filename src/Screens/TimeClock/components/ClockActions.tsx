import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ClockState} from '../../../../domain/timeclock/hours';
import {Button, Stack} from '../../../Components';

interface Props {
  phase: ClockState['phase'];
  onScan(type: 'in' | 'out'): void;
  onMeal(type: 'mealStart' | 'mealEnd'): void;
  onForgot: (() => void) | undefined;
}

/** The unlikely scan stays within reach, since this phone may not have heard of the last punch. */
const ClockActions = ({phase, onScan, onMeal, onForgot}: Props): ReactNode => {
  const {t} = useTranslation('timeclock');
  const working = phase === 'in' || phase === 'meal';
  const [likely, unlikely] = working ? (['out', 'in'] as const) : (['in', 'out'] as const);
  const meal = phase === 'meal' ? 'mealEnd' : 'mealStart';
  return (
    <Stack gap={10}>
      <Button
        look={phase === 'meal' ? 'outline' : 'primary'}
        icon="qr-code-outline"
        label={t(`actions.${likely}`)}
        onPress={() => onScan(likely)}
      />
      {working && (
        <Button
          look={phase === 'meal' ? 'primary' : 'outline'}
          icon="restaurant-outline"
          label={t(`actions.${meal}`)}
          onPress={() => onMeal(meal)}
        />
      )}
      <Stack row wrap gap={0} justify="space-evenly">
        <Button look="link" label={t(`instead.${unlikely}`)} onPress={() => onScan(unlikely)} />
        {phase !== 'out' && onForgot && (
          <Button look="link" label={t('actions.forgotOut')} onPress={onForgot} />
        )}
      </Stack>
    </Stack>
  );
};

export default ClockActions;
