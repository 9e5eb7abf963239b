import type {ReactNode} from 'react';
import classes from './TwoLines.module.css';

/** A cell's main fact, over a lesser one. */
const TwoLines = ({main, below}: {main: ReactNode; below?: ReactNode}): ReactNode => (
  <div>
    <div className={classes.main}>{main ?? '—'}</div>
    <div className={classes.below}>{below}</div>
  </div>
);

export default TwoLines;
