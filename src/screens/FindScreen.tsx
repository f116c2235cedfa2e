/** Home: the origin, the location box, and under it the results or the suggestions. */
import { type ReactElement, useCallback, useRef } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { SearchField } from '../components/common/SearchField';
import { OriginHeading } from '../components/find/OriginHeading';
import { Results } from '../components/find/Results';
import { SuggestionPanel } from '../components/find/SuggestionPanel';
import { useLocationEntry } from '../hooks/useLocationEntry';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { selectSearchStatus } from '../store/search/slice';
import { searchNearMe } from '../store/search/thunks';
import { colors, space, surfaces } from '../theme';

export function FindScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { text, setText, suggestions, choose, submit } = useLocationEntry();
  const needsEntry = useAppSelector(state => selectSearchStatus(state) === 'noOrigin');
  const input = useRef<TextInput>(null);
  const focusEntry = useCallback(() => input.current?.focus(), []);
  const isSuggesting = suggestions.status !== 'tooShort';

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
      {isSuggesting && <SuggestionPanel suggestions={suggestions} onChoose={choose} />}
      <View style={isSuggesting ? styles.hidden : surfaces.fill}>
        <Results onEnterLocation={focusEntry} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: 6 },
  hidden: { display: 'none' },
});
