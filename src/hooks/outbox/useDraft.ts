import {useEffect, useRef, useState} from 'react';
import type {z} from 'zod';
import {Refusal} from '../../../domain/core/refusal';
import {useCompany} from '../../context/CompanyContext';
import {useDevice} from '../../context/DeviceContext';
import {scopePrefix} from '../../services/data/liveQuery';
import {readJson} from '../../services/data/storedJson';
import {useShowError} from '../useAction';

export interface Draft<T> {
  /** Undefined while it is being read, and null if there is none. */
  value: T | null | undefined;
  save(next: T | ((current: T | null) => T)): void;
  clear(): Promise<void>;
}

/** Half-finished work that survives a restart, kept per user and company. Keep `schema` constant. */
export function useDraft<T extends object | string>(name: string, schema: z.ZodType<T>): Draft<T> {
  const {storage, crashes} = useDevice();
  const showError = useShowError();
  const key = `draft/${scopePrefix(useCompany().scope)}${name}`;
  const [held, setHeld] = useState<{key: string; value: T | null}>();
  const latest = useRef<T | null>(null);

  useEffect(() => {
    let wanted = true;
    void readJson(storage, key, schema)
      .catch(error => crashes.report(error))
      .then(value => {
        if (!wanted) return;
        latest.current = value ?? null;
        setHeld({key, value: latest.current});
      });
    return () => void (wanted = false);
  }, [storage, crashes, key, schema]);

  const hold = (value: T | null): void => {
    latest.current = value;
    setHeld({key, value});
  };

  return {
    value: held?.key === key ? held.value : undefined,
    save(next) {
      hold(typeof next === 'function' ? (next as (current: T | null) => T)(latest.current) : next);
      storage
        .setItem(key, JSON.stringify(latest.current))
        .catch(() => showError(new Refusal('common:errors.notSaved')));
    },
    async clear() {
      await storage.removeItem(key);
      hold(null);
    },
  };
}
