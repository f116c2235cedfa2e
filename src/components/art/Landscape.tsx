/** A land type's scene, as wide as its parent. A taller one is drawn larger, under more sky. */
import type { LandType } from '@nearlands/contract';
import { memo, type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  type LinearGradientProps,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { LAND_TYPE_INFO } from '../../data/landTypes';
import { HORIZON, paletteOf, SCENE_HEIGHT, SCENE_WIDTH } from './scene';
import { sceneOf } from './scenes';

interface LandscapeProps {
  landType: LandType;
  height: number;
}

/** How much of any height beyond the scene's own becomes sky. The rest enlarges the scene. */
const SKY_SHARE = 0.62;
const MIST_PALING = 0.17;
const HALO_RADII = 4.5;

export const Landscape = memo(function Landscape({
  landType,
  height,
}: LandscapeProps): ReactElement {
  const id = useId().replace(/\W/g, '');
  const scene = sceneOf(landType);
  const { sun, layers } = scene;
  const { sky, colorAt } = paletteOf(scene, LAND_TYPE_INFO[landType].color);
  const top = Math.min(0, SCENE_HEIGHT - height) * SKY_SHARE;

  return (
    <View aria-hidden style={[styles.frame, { height }]}>
      <Svg
        width="100%"
        height={height}
        viewBox={`0 ${top} ${SCENE_WIDTH} ${SCENE_HEIGHT - top}`}
        preserveAspectRatio="xMidYMax slice"
      >
        <Defs>
          <LinearGradient id={`${id}sky`} {...downward(top, HORIZON)}>
            {sky.map(({ offset, color }) => (
              <Stop key={offset} offset={offset} stopColor={color} />
            ))}
          </LinearGradient>
          <RadialGradient id={`${id}halo`}>
            <Stop offset={0.15} stopColor={colorAt(0.06)} stopOpacity={0.55} />
            <Stop offset={0.5} stopColor={colorAt(0.14)} stopOpacity={0.14} />
            <Stop offset={1} stopColor={colorAt(0.2)} stopOpacity={0} />
          </RadialGradient>
          {layers.map(
            ({ tone, mist }, index) =>
              mist && (
                <LinearGradient key={index} id={`${id}mist${index}`} {...downward(...mist)}>
                  <Stop offset={0} stopColor={colorAt(tone)} />
                  <Stop offset={1} stopColor={colorAt(tone - MIST_PALING)} />
                </LinearGradient>
              ),
          )}
        </Defs>
        <Rect y={top} width={SCENE_WIDTH} height={SCENE_HEIGHT - top} fill={`url(#${id}sky)`} />
        <Circle cx={sun.x} cy={sun.y} r={sun.radius * HALO_RADII} fill={`url(#${id}halo)`} />
        <Circle cx={sun.x} cy={sun.y} r={sun.radius} fill={colorAt(0)} />
        {layers.map(({ shapes, tone, opacity, mist }, index) => (
          <Path
            key={index}
            d={shapes.join('')}
            fill={mist ? `url(#${id}mist${index})` : colorAt(tone)}
            fillOpacity={opacity}
          />
        ))}
      </Svg>
    </View>
  );
});

function downward(y1: number, y2: number): LinearGradientProps {
  return { gradientUnits: 'userSpaceOnUse', x1: 0, x2: 0, y1, y2 };
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'stretch', overflow: 'hidden', pointerEvents: 'none' },
});
