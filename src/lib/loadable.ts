export type LoadStatus = 'loading' | 'ready' | 'offline' | 'denied' | 'error';

/** `data` is there exactly when the status is `ready`, from the server or from the saved cache. */
export interface Loadable<T> {
  data: T | undefined;
  status: LoadStatus;
  retry(): void;
}

const WORST_FIRST: LoadStatus[] = ['denied', 'error', 'offline', 'loading'];

/** Ready when every part is. */
export function combine<T extends object>(parts: {
  [Name in keyof T]: Loadable<T[Name]>;
}): Loadable<T> {
  const named = Object.entries<Loadable<unknown>>(parts);
  const status = WORST_FIRST.find(worst => named.some(([, part]) => part.status === worst));
  return {
    status: status ?? 'ready',
    data: status
      ? undefined
      : (Object.fromEntries(named.map(([name, {data}]) => [name, data])) as T),
    retry: () => named.forEach(([, part]) => part.retry()),
  };
}
