import {useState} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import {addRoute, editRoute, removeRoute} from '../../../domain/dispatch/callables';
import {
  changedFields,
  routeFormOf,
  routeFormSchema,
  type RouteForm,
} from '../../../domain/dispatch/routeDetails';
import type {Route} from '../../../domain/dispatch/routes';
import {useFeedback} from '../../context/FeedbackContext';
import {useCall} from '../data/useCall';
import {useAction, type UserAction} from '../useAction';
import {useSchemaForm} from '../useSchemaForm';

interface RouteEditor {
  form: UseFormReturn<RouteForm, unknown, z.output<typeof routeFormSchema>>;
  save(): Promise<void>;
}

/** Edits a route, or without one, adds one to the date. */
export function useRouteForm(date: string, route?: Route): RouteEditor {
  const {t} = useTranslation(['dispatch', 'common']);
  const {toast} = useFeedback();
  const call = useCall();
  const [opened] = useState(() => routeFormOf(route));
  const form = useSchemaForm(routeFormSchema, opened);
  return {
    form,
    async save() {
      const typed = form.getValues();
      if (route) await call(editRoute, {routeId: route.id, changes: changedFields(opened, typed)});
      else await call(addRoute, {...typed, date});
      toast(route ? t('common:saved') : t('form.added'));
    },
  };
}

export function useRemoveRoute(onRemoved?: () => void): UserAction<[route: Route]> {
  const {t} = useTranslation(['dispatch', 'common']);
  const {confirm, toast} = useFeedback();
  const call = useCall();
  return useAction(async ({id, code}) => {
    const agreed = await confirm({
      title: t('remove.question', {code}),
      message: t('remove.message'),
      confirmLabel: t('common:remove'),
      destructive: true,
    });
    if (!agreed) return;
    await call(removeRoute, {routeId: id});
    toast(t('remove.done', {code}));
    onRemoved?.();
  });
}
