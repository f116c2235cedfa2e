/** Content under a small capital heading. */
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, space } from '../../theme';
import { AppText } from './AppText';

interface Props extends Pick<ViewProps, 'onLayout'> {
  title: string;
  children: ReactNode;
}

export function Section({ title, children, onLayout }: Props): ReactElement {
  return (
    <View style={styles.section} onLayout={onLayout}>
      <AppText level={2} variant="eyebrow" color={colors.softInk}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
});
