import {useId, type ReactNode} from 'react';
import classes from './Filters.module.css';

interface Props<Value> {
  label: string;
  options: {value: Value; label: string}[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** Chips, of which one is chosen. */
const Filters = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode => {
  const name = useId();
  return (
    <div role="radiogroup" aria-label={label} className={classes.chips}>
      {options.map(option => (
        <label key={option.value} className={classes.chip}>
          <input
            type="radio"
            name={name}
            checked={option.value === value}
            onChange={() => onChange(option.value)}
          />
          {option.label}
        </label>
      ))}
    </div>
  );
};

export default Filters;
