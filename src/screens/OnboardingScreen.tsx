/** First launch: says what the location is for, and asks for it. */
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Landscape } from '../components/art/Landscape';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { Card } from '../components/common/Card';
import { ListRow } from '../components/common/ListRow';
import { APP_NAME } from '../config';
import { useAppDispatch } from '../hooks/useStore';
import { finishOnboarding } from '../store/launch';
import { colors, space } from '../theme';

/** What the words and the buttons need; the scene takes the rest. */
const CONTENT_HEIGHT = 440;
const MIN_SCENE_HEIGHT = 140;

export function OnboardingScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();

  return (
    <ScrollView
      bounces={false}
      style={styles.screen}
      contentContainerStyle={[styles.content, { paddingBottom: bottom + space.sm }]}
    >
      <Landscape
        landType="national_park"
        height={Math.max(MIN_SCENE_HEIGHT, height - bottom - CONTENT_HEIGHT)}
      />
      <View style={styles.words}>
        <AppText level={1} variant="hero">
          {APP_NAME}
        </AppText>
        <AppText variant="lead">Parks and public lands near you, by what you want to do.</AppText>
        <Card>
          <ListRow
            icon="crosshairs-gps"
            title="Use your location?"
            detail="It sorts places by distance. It is sent only to run a search, and our server does not keep it."
          />
        </Card>
      </View>
      <View style={styles.buttons}>
        <Button
          label="Allow"
          onPress={() => void dispatch(finishOnboarding({ useLocation: true }))}
        />
        <Button
          kind="quiet"
          label="Not now"
          onPress={() => void dispatch(finishOnboarding({ useLocation: false }))}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.canvas },
  content: { flexGrow: 1 },
  words: { flexGrow: 1, gap: space.md, paddingHorizontal: space.xl, paddingVertical: space.lg },
  buttons: { gap: space.sm, paddingHorizontal: space.xl },
});
