/** The places in the app that many screens lead to. The functions keep their identity. */
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { startCorrection } from '../store/feedback/draft';
import type { RootParams, ScreenProps, StackParams } from '../types/navigation';
import type { PlaceMention } from '../types/place';
import { useAppDispatch } from './useStore';

interface Destinations {
  openFind: () => void;
  openActivities: () => void;
  openPlace: (place: StackParams['Place']) => void;
  openPage: (page: RootParams['Browser']) => void;
  /** Opens Feedback on a data correction. Null stands for a place that we lack. */
  reportPlace: (place: PlaceMention | null) => void;
}

export function useDestinations(): Destinations {
  const navigation = useNavigation<ScreenProps['navigation']>();
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      openFind: () =>
        navigation.navigate('Tabs', { screen: 'FindTab', params: { screen: 'Find', pop: true } }),
      openActivities: () => navigation.navigate('Activities'),
      openPlace: place => {
        // The second tap of a double tap finds this screen already covered.
        if (navigation.isFocused()) navigation.push('Place', place);
      },
      openPage: page => navigation.navigate('Browser', page),
      reportPlace: place =>
        void dispatch(startCorrection(place)).then(() => navigation.navigate('Feedback')),
    }),
    [navigation, dispatch],
  );
}
