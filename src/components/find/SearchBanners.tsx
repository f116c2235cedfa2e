/** What Find has to say about the location and the connection. */
import { memo, type ReactElement } from 'react';
import { MINUTE_MS } from '../../config';
import { useHandOffs } from '../../hooks/useHandOffs';
import { useNow } from '../../hooks/useNow';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { formatAge } from '../../rules/time';
import { selectFix, selectPermission } from '../../store/location';
import { selectShowsSavedResults } from '../../store/search/selectors';
import { selectResults, selectSearchStatus } from '../../store/search/slice';
import { refreshSearch, searchNearMe } from '../../store/search/thunks';
import { colors } from '../../theme';
import { AppText } from '../common/AppText';
import { Banner, SavedDataBanner } from '../common/Banner';

export const SearchBanners = memo(function SearchBanners({
  onEnterLocation,
}: {
  onEnterLocation: () => void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const { openSystemSettings } = useHandOffs();
  const permission = useAppSelector(selectPermission);
  const showsSaved = useAppSelector(selectShowsSavedResults);
  const earlierPositionAt = useAppSelector(state => selectResults(state)?.earlierPositionAt);
  // With nothing else to show, the empty state says this instead.
  const fixFailed = useAppSelector(
    state =>
      selectFix(state) === 'failed' &&
      (selectResults(state) !== null || selectSearchStatus(state) !== 'noOrigin'),
  );
  const now = useNow(MINUTE_MS);

  // System settings list no location switch until the app has asked once.
  const turnOn =
    permission === 'askable'
      ? { label: 'Turn on', onPress: () => void dispatch(searchNearMe()) }
      : { label: 'Open settings', onPress: openSystemSettings };

  return (
    <>
      {permission !== 'granted' && (
        <Banner icon="crosshairs-off" message="Location is off" action={turnOn} />
      )}
      {fixFailed && (
        <Banner
          icon="crosshairs-question"
          message="Couldn't find your position"
          action={{ label: 'Enter a location', onPress: onEnterLocation }}
        />
      )}
      {showsSaved && <SavedDataBanner onRetry={() => dispatch(refreshSearch())} />}
      {earlierPositionAt !== undefined && (
        <AppText
          variant="smallStrong"
          color={colors.waiting}
        >{`From an earlier position, ${formatAge(earlierPositionAt, now)}`}</AppText>
      )}
    </>
  );
});
