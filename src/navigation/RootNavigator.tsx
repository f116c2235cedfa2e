/** What the app shows once user data is read: Onboarding, or the tabs and the screens that cover them. */
import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Recovery } from '../components/common/Recovery';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { ActivityPickerScreen } from '../screens/ActivityPickerScreen';
import { BrowserScreen } from '../screens/BrowserScreen';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { launch } from '../store/launch';
import { selectOnboarded } from '../store/settings';
import { colors } from '../theme';
import type { RootParams } from '../types/navigation';
import { Tabs } from './Tabs';

const Root = createNativeStackNavigator<RootParams>();

const theme: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.action,
    background: colors.canvas,
    card: colors.card,
    text: colors.ink,
    border: colors.line,
    notification: colors.failed,
  },
};

export function RootNavigator(): ReactElement | null {
  const dispatch = useAppDispatch();
  const launchState = useAppSelector(state => state.lifecycle.launch);
  const onboarded = useAppSelector(selectOnboarded);

  if (launchState === 'reading') return null;
  if (launchState === 'failed') {
    return (
      <Recovery
        title="Couldn't open your saved data"
        body="Nothing was deleted. If this keeps happening, free up some space or restart your phone."
        onRetry={() => void dispatch(launch())}
      />
    );
  }
  if (!onboarded) return <OnboardingScreen />;

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Root.Navigator screenOptions={{ headerShown: false, animation: 'slide_from_bottom' }}>
        <Root.Screen name="Tabs" component={Tabs} />
        <Root.Screen name="Activities" component={ActivityPickerScreen} />
        <Root.Screen name="Browser" component={BrowserScreen} />
      </Root.Navigator>
    </NavigationContainer>
  );
}
