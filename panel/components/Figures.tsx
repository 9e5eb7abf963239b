import type {ReactNode} from 'react';
import classes from './Figures.module.css';

interface Figure {
  label: string;
  value: string | number;
  /** Follows the value in smaller type. */
  suffix?: string;
  /** From 0 to 1, drawn as a bar. */
  share?: number;
}

/** A page's headline numbers. */
const Figures = ({figures}: {figures: Figure[]}): ReactNode =>
  figures.length > 0 && (
    <dl className={classes.hero}>
      {figures.map(({label, value, suffix, share}) => (
        <div key={label} className={classes.figure}>
          <dt>{label}</dt>
          <dd>
            <b>{value}</b> {suffix}
            {share !== undefined && (
              <div className={classes.bar}>
                <div style={{width: `${100 * share}%`}} />
              </div>
            )}
          </dd>
        </div>
      ))}
    </dl>
  );

export default Figures;
