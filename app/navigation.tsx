import { DefaultTheme, NavigationContainer } from '@react-navigation/native';

import { useRetainedNavigation } from '@/hooks/navigation/use-retained-navigation';
import { useTheme } from '@/hooks/use-theme';

import BackgroundDuties from './background-duties';
import { LINKS } from './links';
import RootStack from './navigators/root-stack';

export default function Navigation() {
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
  return (
    <NavigationContainer linking={LINKS} theme={theme} {...retainedProps}>
      <RootStack />
      <BackgroundDuties />
    </NavigationContainer>
  );
}
