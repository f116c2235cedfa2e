/** Each land type's scene, through react-native-svg's phone components. */
import { LAND_TYPES } from '@nearlands/contract';
import { isHiddenFromAccessibility, render, screen } from '@testing-library/react-native';
import { LinearGradient, Path, RadialGradient } from 'react-native-svg';
import { Landscape } from '../../src/components/art/Landscape';
import { colors } from '../../src/theme';

const propsOf = (...types) =>
  types.flatMap(type => screen.UNSAFE_getAllByType(type)).map(node => node.props);
const gradientIds = () => propsOf(LinearGradient, RadialGradient).map(({ id }) => id);

test.each(LAND_TYPES)('%s is a few sound paths that end in the canvas, unannounced', landType => {
  render(<Landscape landType={landType} height={200} />);
  const paths = propsOf(Path);
  const paint = new RegExp(`^(#[0-9a-f]{6}|url\\(#(${gradientIds().join('|')})\\))$`);

  expect(paths.length).toBeLessThanOrEqual(16);
  for (const { d, fill } of paths) {
    // A phone throws on path data that a browser would skip.
    expect(d).toMatch(/^M[-\d. MLHVCQAZhva]+Z$/);
    expect(fill).toMatch(paint);
  }
  expect(paths.at(-1).fill).toBe(colors.canvas.toLowerCase());
  expect(isHiddenFromAccessibility(screen.root)).toBe(true);
});

test('two landscapes share no gradient id', () => {
  render(
    <>
      <Landscape landType="national_park" height={200} />
      <Landscape landType="national_park" height={400} />
    </>,
  );
  expect(new Set(gradientIds()).size).toBe(gradientIds().length);
});
