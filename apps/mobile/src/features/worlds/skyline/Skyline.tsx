import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../../ui/index.ts';
import { createSkyline, getSky, SKYLINE_HEIGHT, SKYLINE_WIDTH } from './create-skyline.ts';

/** The landscape of the enclosing theme's biome. `cellSize` is the side of one cell in points. */
export function Skyline({ worldId, cellSize }: { worldId: string; cellSize: number }) {
  const { biomeId, appearance } = useTheme();
  const height = SKYLINE_HEIGHT * cellSize;
  return (
    <View aria-hidden style={{ height, backgroundColor: getSky(biomeId, appearance).color }}>
      <Svg
        width="100%"
        height={height}
        viewBox={`0 0 ${SKYLINE_WIDTH} ${SKYLINE_HEIGHT}`}
        preserveAspectRatio="xMidYMax slice"
      >
        {createSkyline(worldId, biomeId, appearance).map(({ color, path }, index) => (
          <Path key={index} d={path} fill={color} />
        ))}
      </Svg>
    </View>
  );
}
