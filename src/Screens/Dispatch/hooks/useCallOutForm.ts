import type {UseFormReturn} from 'react-hook-form';
import type {z} from 'zod';
import {callOut} from '../../../../domain/dispatch/callables';
import {useConfirmDiscard} from '../../../hooks/useConfirmDiscard';
import {useSchemaForm} from '../../../hooks/useSchemaForm';

export type CallOutFields = UseFormReturn<z.infer<typeof callOut.input>>;

/** With several shifts to choose from, none is assumed. `close` asks before it loses a note. */
export function useCallOutForm(
  memberId: string,
  dates: readonly string[],
  onClose: () => void,
): {form: CallOutFields; close(): void} {
  const date = dates.length === 1 ? dates[0] : undefined;
  const form = useSchemaForm(callOut.input, {memberId, date, note: ''});
  return {form, close: useConfirmDiscard(form.formState.dirtyFields.note === true, onClose)};
}
