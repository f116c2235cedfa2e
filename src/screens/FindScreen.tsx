/** Home: the origin, the location box, and under it the results or the suggestions. */
import { type ReactElement, useCallback, useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { SearchField } from '../components/common/SearchField';
import { LandTypeSheet, RadiusSheet } from '../components/find/FilterSheets';
import { OriginHeading } from '../components/find/OriginHeading';
import { Results } from '../components/find/Results';
import { SuggestionPanel } from '../components/find/SuggestionPanel';
import { SaveSearchSheet } from '../components/saved/SaveSearchSheet';
import { useLocationEntry } from '../hooks/useLocationEntry';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { selectSearchStatus } from '../store/search/slice';
import { searchNearMe } from '../store/search/thunks';
import { colors, space, surfaces } from '../theme';
import type { FindSheet } from '../types/search';

export function FindScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { text, setText, suggestions, choose, submit } = useLocationEntry();
  const needsEntry = useAppSelector(state => selectSearchStatus(state) === 'noOrigin');
  const input = useRef<TextInput>(null);
  const focusEntry = useCallback(() => input.current?.focus(), []);
  const isSuggesting = suggestions.status !== 'tooShort';
  // Held here, since the controls that open a sheet can unmount when the results change.
  const [openSheet, setOpenSheet] = useState<FindSheet>();
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <Screen>
      <View style={styles.top}>
        <OriginHeading />
        <SearchField
          ref={input}
          label="Location"
          placeholder="Town, ZIP code or park"
          autoFocus={needsEntry}
          value={text}
          onChangeText={setText}
          onSubmitEditing={submit}
          trailing={
            <IconButton
              icon="crosshairs-gps"
              label="Search near me"
              color={colors.action}
              onPress={() => void dispatch(searchNearMe())}
            />
          }
        />
      </View>
      <View style={surfaces.fill}>
        {/* Covered rather than `display: 'none'`, which destroys the native map view on iOS. */}
        <View
          collapsable={false}
          accessibilityElementsHidden={isSuggesting}
          importantForAccessibility={isSuggesting ? 'no-hide-descendants' : 'auto'}
          style={surfaces.fill}
        >
          <Results onEnterLocation={focusEntry} onOpenSheet={setOpenSheet} />
        </View>
        {isSuggesting && <SuggestionPanel suggestions={suggestions} onChoose={choose} />}
      </View>
      {openSheet === 'radius' && <RadiusSheet onClose={closeSheet} />}
      {openSheet === 'landTypes' && <LandTypeSheet onClose={closeSheet} />}
      {openSheet === 'saveSearch' && <SaveSearchSheet onClose={closeSheet} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: 6 },
});
