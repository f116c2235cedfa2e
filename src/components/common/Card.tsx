/** The bordered card, with a line between its children. */
import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, surfaces } from '../../theme';

export function Card({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={surfaces.card}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.divided}>{row}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  divided: { borderTopWidth: 1, borderTopColor: colors.line },
});
