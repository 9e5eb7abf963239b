import {CommonActions, StackActions, useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useCompany} from '../context/CompanyContext';
import type {RouteName} from './area';
import type {Routes} from './routes';
import {isTab} from './tabs';

type Go = <Name extends RouteName>(
  screen: Name,
  ...params: undefined extends Routes[Name] ? [params?: Routes[Name]] : [params: Routes[Name]]
) => void;

export interface Navigate {
  to: Go;
  /** Leaves the current screen out of the way back. */
  replace: Go;
  back(): void;
}

/** Opens a screen by name, whether for this person it is a tab or is pushed over the tabs. */
export function useNavigate(): Navigate {
  const navigation = useNavigation();
  const company = useCompany();
  return useMemo(
    (): Navigate => ({
      to: (screen, ...[params]) =>
        navigation.dispatch(
          isTab(company, screen)
            ? CommonActions.navigate('Tabs', {screen, params}, {pop: true})
            : CommonActions.navigate(screen, params),
        ),
      replace: (screen, ...[params]) => navigation.dispatch(StackActions.replace(screen, params)),
      back: () => navigation.goBack(),
    }),
    [navigation, company],
  );
}
