import type {ReactNode} from 'react';
import type {Loadable} from '../../../src/lib/loadable';
import NotReady from './NotReady';

const Loaded = <T,>({
  source,
  children,
}: {
  source: Loadable<T>;
  children(data: T): ReactNode;
}): ReactNode =>
  source.data === undefined ? (
    <NotReady status={source.status} retry={source.retry} />
  ) : (
    children(source.data)
  );

export default Loaded;
