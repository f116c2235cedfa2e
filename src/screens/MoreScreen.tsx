/** The way to Feedback and Settings. */
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Card } from '../components/common/Card';
import { ListRow } from '../components/common/ListRow';
import { Screen } from '../components/common/Screen';
import { APP_NAME, APP_VERSION } from '../config';
import { useAppSelector } from '../hooks/useStore';
import { selectFailed, selectQueued } from '../store/feedback/slice';
import { colors, space, surfaces } from '../theme';
import type { ScreenProps } from '../types/navigation';

export function MoreScreen({ navigation }: ScreenProps<'More'>): ReactElement {
  const queued = useAppSelector(selectQueued).length;
  const failed = useAppSelector(selectFailed).length;
  const unsent = [queued > 0 && `${queued} queued`, failed > 0 && `${failed} failed`]
    .filter(Boolean)
    .join(', ');

  return (
    <Screen title="More">
      <ScrollView contentContainerStyle={surfaces.list}>
        <Card>
          <ListRow
            icon="message-text-outline"
            title="Feedback"
            detail={unsent || 'Report a bug, fix a listing, share an idea'}
            onPress={() => navigation.navigate('Feedback', { showHistory: failed > 0 })}
          />
          <ListRow
            icon="cog-outline"
            title="Settings"
            detail="Units, location, sharing, history"
            onPress={() => navigation.navigate('Settings')}
          />
        </Card>
        <View style={styles.signature}>
          <AppText variant="heading">{APP_NAME}</AppText>
          <AppText variant="small" color={colors.softInk}>{`Version ${APP_VERSION}`}</AppText>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  signature: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: space.md,
  },
});
