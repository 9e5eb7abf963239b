import type {ReactNode} from 'react';
import type {ViewStyle} from 'react-native';
import {CONTROL_HEIGHT, radius} from '../../constant/measures';
import {useColors} from '../../hooks/useColors';
import {useSpoken} from '../../hooks/useSpoken';
import Stack from '../Stack';
import Text from '../Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export function useFieldBox(error: string | undefined): ViewStyle {
  const colors = useColors();
  return {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: error ? colors.danger : colors.outline,
    backgroundColor: colors.card,
  };
}

/** A label above a control, and its error or hint below. */
const Field = ({label, hint, error, children}: FieldProps & {children: ReactNode}): ReactNode => {
  useSpoken(error && `${label}: ${error}`);
  return (
    <Stack gap={6}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text variant="caption" color="danger" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </Stack>
  );
};

export default Field;
