/** Place Detail's frame: the scene, the heading, and a bar that turns solid once they scroll away. */
import type { LandType } from '@nearlands/contract';
import { type ReactElement, type ReactNode, useDeferredValue, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space, surfaces } from '../../theme';
import { Landscape } from '../art/Landscape';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { LandTypeBadge } from './LandTypeBadge';

const SCENE_HEIGHT = 168;
const LONGEST_FULL_SIZE_NAME = 50;
const SOLID_AFTER_SCROLL = 116;

interface Props {
  name: string;
  /** Unknown while a place that was never seen is loading. */
  landType?: LandType;
  whereabouts: string;
  onBack: () => void;
  /** Buttons at the end of the bar. */
  actions: ReactNode;
  /** Stays in view under the bar. */
  banner: ReactNode;
  children: ReactNode;
}

export function PlaceFrame({
  name,
  landType,
  whereabouts,
  onBack,
  actions,
  banner,
  children,
}: Props): ReactElement {
  const { top } = useSafeAreaInsets();
  const [isScrolled, setScrolled] = useState(false);
  return (
    <View style={styles.screen}>
      <View style={[styles.bar, isScrolled && styles.solid, { paddingTop: top + space.sm }]}>
        <View style={styles.buttons}>
          <IconButton floating icon="arrow-left" label="Back" onPress={onBack} />
          <AppText aria-hidden variant="heading" numberOfLines={1} style={surfaces.fill}>
            {isScrolled ? name : ''}
          </AppText>
          {actions}
        </View>
        {banner && <View style={styles.banner}>{banner}</View>}
      </View>
      <ScrollView
        testID="place-page"
        scrollEventThrottle={32}
        onScroll={event => setScrolled(event.nativeEvent.contentOffset.y > SOLID_AFTER_SCROLL)}
      >
        <DeferredLandscape landType={landType ?? 'other_federal'} height={top + SCENE_HEIGHT} />
        <View style={styles.heading}>
          <AppText level={1} variant={name.length > LONGEST_FULL_SIZE_NAME ? 'heading' : 'title'}>
            {name}
          </AppText>
          <View style={surfaces.facts}>
            {landType && <LandTypeBadge landType={landType} />}
            <AppText variant="small" color={colors.softInk}>
              {whereabouts}
            </AppText>
          </View>
        </View>
        <View style={surfaces.page}>{children}</View>
      </ScrollView>
    </View>
  );
}

/** Reserves `height` in the first render, so that the screen opens without waiting for the SVG. */
function DeferredLandscape({
  landType,
  height,
}: {
  landType: LandType;
  height: number;
}): ReactElement {
  const isFirstRender = useDeferredValue(false, true);
  return isFirstRender ? (
    <View style={{ height }} />
  ) : (
    <Landscape landType={landType} height={height} />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.canvas },
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingBottom: space.xs,
  },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  banner: { paddingHorizontal: space.xs },
  solid: { backgroundColor: colors.canvas, borderBottomWidth: 1, borderBottomColor: colors.line },
  heading: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.sm,
  },
});
