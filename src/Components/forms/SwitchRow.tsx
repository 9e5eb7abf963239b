import type {ReactNode} from 'react';
import {Switch} from 'react-native';
import {useColors} from '../../hooks/useColors';
import type {IconName} from '../Icon';
import Row from '../Row';

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  disabled?: boolean;
  onChange(value: boolean): void;
}

const SwitchRow = ({title, subtitle, icon, value, disabled, onChange}: Props): ReactNode => {
  const colors = useColors();
  return (
    <Row
      title={title}
      subtitle={subtitle}
      icon={icon}
      tone="neutral"
      trailing={
        <Switch
          aria-label={title}
          value={value}
          disabled={disabled}
          onValueChange={onChange}
          hitSlop={12}
          thumbColor={colors.onFill}
          trackColor={{true: colors.successFill, false: colors.outline}}
        />
      }
    />
  );
};

export default SwitchRow;
