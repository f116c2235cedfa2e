/** Text that shows only its opening while it is long and folded. */
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { openingOf } from '../../rules/place';
import { colors, space } from '../../theme';
import { AppText } from '../common/AppText';
import { LinkButton } from '../common/LinkButton';

export function FoldingText({
  text,
  isDetail,
}: {
  text: string;
  isDetail?: boolean;
}): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const opening = openingOf(text);
  return (
    <View>
      <AppText variant={isDetail ? 'small' : 'body'} color={isDetail ? colors.softInk : colors.ink}>
        {opening && !isOpen ? opening : text}
      </AppText>
      {opening && (
        <View style={styles.toggle}>
          <LinkButton
            aria-expanded={isOpen}
            label={isOpen ? 'Show less' : 'Read more'}
            onPress={() => setOpen(!isOpen)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { alignItems: 'flex-start', marginTop: -space.sm, marginBottom: -space.md },
});
