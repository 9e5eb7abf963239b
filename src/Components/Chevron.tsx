import type {ReactNode} from 'react';
import Icon from './Icon';

/** Says that its row or card leads somewhere. */
const Chevron = (): ReactNode => <Icon name="chevron-forward" size={16} color="secondary" />;

export default Chevron;
