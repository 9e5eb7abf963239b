import {ActionIcon, type ActionIconProps} from '@mantine/core';
import type {ReactNode} from 'react';
import type {IconType} from 'react-icons';

interface Props extends Pick<ActionIconProps, 'variant' | 'disabled'> {
  Icon: IconType;
  label: string;
  onClick(): void;
}

/** Keeps the focus when pressing it disables it, as on reaching the last page. */
const IconButton = ({Icon, label, variant = 'subtle', disabled, onClick}: Props): ReactNode => (
  <ActionIcon
    variant={variant}
    color="neutral"
    size="var(--control-height)"
    title={label}
    aria-label={label}
    aria-disabled={disabled}
    data-disabled={disabled}
    onClick={disabled ? undefined : onClick}>
    <Icon size={18} aria-hidden />
  </ActionIcon>
);

export default IconButton;
