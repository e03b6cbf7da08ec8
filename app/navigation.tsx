import { DefaultTheme, NavigationContainer } from '@react-navigation/native';

import type { RootRoutes } from '@/hooks/navigation/routes';
import { useRetainedNavigation } from '@/hooks/navigation/use-retained-navigation';
import { useTheme } from '@/hooks/use-theme';

import BackgroundJobs from './background-jobs';
import { LINKS } from './links';
import RootStack from './navigators/root-stack';

interface Props {
  /** Opens over the tabs, in place of the launch link. */
  readonly initialScreen?: keyof RootRoutes;
}

export default function Navigation({ initialScreen }: Props) {
  const retainedProps = useRetainedNavigation();
  const { scheme, colors } = useTheme();
  const theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      primary: colors.accent,
      background: colors.desk,
      card: colors.page,
      text: colors.ink,
      border: colors.rule,
      notification: colors.danger,
    },
  };
  const initialState = initialScreen
    ? { routes: [{ name: 'Tabs' }, { name: initialScreen }] }
    : retainedProps.initialState;
  return (
    <NavigationContainer
      linking={LINKS}
      theme={theme}
      {...retainedProps}
      initialState={initialState}
    >
      <RootStack />
      <BackgroundJobs />
    </NavigationContainer>
  );
}
