/** The suggestions for a typed location, over the results. */
import type { Suggestion } from '@nearlands/contract';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { Suggestions } from '../../hooks/useSuggestions';
import { colors, space, surfaces } from '../../theme';
import { Card } from '../common/Card';
import { LinkButton } from '../common/LinkButton';
import { ListRow } from '../common/ListRow';

interface Props {
  suggestions: Suggestions;
  onChoose: (suggestion: Suggestion) => void;
}

export function SuggestionPanel(props: Props): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.overlay}
      contentContainerStyle={styles.panel}
    >
      <Card>{rowsFor(props)}</Card>
    </ScrollView>
  );
}

function rowsFor({ suggestions: { status, list, retry }, onChoose }: Props): ReactNode {
  if (list.length > 0) {
    return list.map((suggestion, index) => (
      <ListRow
        key={index}
        icon="map-marker-outline"
        title={suggestion.label}
        onPress={() => onChoose(suggestion)}
      />
    ));
  }
  if (status === 'failed') {
    return (
      <ListRow
        icon="cloud-off-outline"
        iconColor={colors.waiting}
        title="You're offline"
        detail="Looking up a location needs a connection."
        trailing={<LinkButton label="Retry" onPress={retry} />}
      />
    );
  }
  if (status === 'ready') {
    return (
      <ListRow
        icon="map-marker-question-outline"
        iconColor={colors.softInk}
        title="No match in the US"
        detail="Check the spelling, or try a nearby town or a ZIP code."
      />
    );
  }
  return <ListRow icon="magnify" iconColor={colors.softInk} title="Looking…" />;
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, backgroundColor: colors.canvas },
  panel: { ...surfaces.list, paddingTop: space.xs },
});
