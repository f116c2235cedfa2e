/** One tab's stack: its own first screen, and the screens that can open on top in any tab. */
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { AboutScreen } from '../screens/AboutScreen';
import { FavoritesScreen } from '../screens/FavoritesScreen';
import { FeedbackScreen } from '../screens/FeedbackScreen';
import { FindScreen } from '../screens/FindScreen';
import { MoreScreen } from '../screens/MoreScreen';
import { PlaceScreen } from '../screens/PlaceScreen';
import { SavedSearchesScreen } from '../screens/SavedSearchesScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import type { StackParams } from '../types/navigation';

const Stack = createNativeStackNavigator<StackParams>();

export function TabStack({ first }: { first: keyof StackParams }): ReactElement {
  return (
    <Stack.Navigator initialRouteName={first} screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Find" component={FindScreen} />
      <Stack.Screen name="Favorites" component={FavoritesScreen} />
      <Stack.Screen name="Saved" component={SavedSearchesScreen} />
      <Stack.Screen name="More" component={MoreScreen} />
      <Stack.Screen name="Place" component={PlaceScreen} />
      <Stack.Screen name="Feedback" component={FeedbackScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Navigator>
  );
}
