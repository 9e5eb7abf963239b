import type {ReactNode} from 'react';
import {tintOf, type Tone} from '../../src/constant/colors';
import classes from './Status.module.css';

interface Props {
  label: string;
  tone?: Tone;
  /** Without the dot, for a name or a value rather than a state. */
  tag?: boolean;
}

const Status = ({label, tone = 'neutral', tag}: Props): ReactNode => (
  <span
    className={classes.pill}
    data-tag={tag}
    style={{color: `var(--${tone})`, background: `var(--${tintOf(tone)})`}}>
    {label}
  </span>
);

export default Status;
