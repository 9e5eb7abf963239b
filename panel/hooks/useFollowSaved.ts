import {useEffect, useEffectEvent} from 'react';
import type {FieldValues, UseFormReturn} from 'react-hook-form';

/** Keeps an open form in step with what a colleague saves, unless that would undo typed work. */
export function useFollowSaved<Values extends FieldValues, Output>(
  {reset, formState: {isDirty}}: UseFormReturn<Values, unknown, Output>,
  saved: NoInfer<Values>,
): void {
  const follow = useEffectEvent(() => isDirty || reset(saved));
  const content = JSON.stringify(saved);
  useEffect(() => void follow(), [content]);
}
