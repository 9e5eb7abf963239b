import type {ReactNode} from 'react';

const AccountControls = (): ReactNode => null;

export default AccountControls;
