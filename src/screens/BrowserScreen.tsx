/** The in-app browser, for https pages only. */
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { useServices } from '../hooks/useServices';
import { useAppDispatch } from '../hooks/useStore';
import { hostOf } from '../rules/links';
import { noticeShown } from '../store/notices';
import { colors, space, surfaces } from '../theme';
import type { RootScreenProps } from '../types/navigation';

const FAILURES = {
  unreachable: {
    icon: 'cloud-off-outline',
    title: "This page didn't load",
    body: 'Check your connection, then try again.',
    action: 'Try again',
  },
  insecure: {
    icon: 'lock-open-alert-outline',
    title: "This link isn't secure",
    body: 'Nearlands opens only secure (https) pages.',
    action: 'Start over',
  },
} as const;

export function BrowserScreen({ route, navigation }: RootScreenProps<'Browser'>): ReactElement {
  const dispatch = useAppDispatch();
  const { WebView } = useServices();
  const { bottom } = useSafeAreaInsets();
  const [page, setPage] = useState(route.params);
  const [progress, setProgress] = useState(0);
  const [failure, setFailure] = useState<keyof typeof FAILURES>();
  const percent = Math.round(progress * 100);

  function startOver(): void {
    setFailure(undefined);
    setProgress(0);
  }

  return (
    <Screen>
      <View style={styles.bar}>
        <IconButton icon="close" label="Close" onPress={() => navigation.goBack()} />
        <View style={surfaces.fill}>
          <AppText level={1} variant="strong" numberOfLines={1}>
            {page.title || route.params.title}
          </AppText>
          <AppText variant="small" color={colors.softInk} numberOfLines={1} ellipsizeMode="head">
            {hostOf(page.url)}
          </AppText>
        </View>
      </View>
      <View style={styles.track}>
        {!failure && percent < 100 && (
          <View
            role="progressbar"
            aria-label="Loading the page"
            aria-valuenow={percent}
            style={[styles.progress, { width: `${percent}%` }]}
          />
        )}
      </View>
      <View style={[surfaces.fill, { paddingBottom: bottom }]}>
        {failure ? (
          <ScrollView contentContainerStyle={surfaces.list}>
            <EmptyState iconColor={colors.waiting} {...FAILURES[failure]}>
              <Button icon="refresh" label={FAILURES[failure].action} onPress={startOver} />
            </EmptyState>
          </ScrollView>
        ) : (
          <WebView
            url={route.params.url}
            onProgress={setProgress}
            onPage={setPage}
            onNavigationBlocked={() =>
              dispatch(noticeShown({ message: FAILURES.insecure.body, isProblem: true }))
            }
            onFailure={setFailure}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.xs,
    paddingRight: space.lg,
    paddingVertical: space.xs,
  },
  track: { height: 2, backgroundColor: colors.line },
  progress: { height: 2, minWidth: '5%', backgroundColor: colors.action },
});
