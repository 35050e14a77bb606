import { useTheme } from '@fobless/mobile/src/context/ThemeContext';
import type { ReactNode } from 'react';
import { G, Path, Rect, Text } from 'react-native-svg';
import { createCityShapes } from './cityShapes';
import type { Camera } from './projection';
import { createStreetGrid } from './streetGrid';

const LIGHT_COLORS = {
  land: '#ECEEF1',
  building: '#E0E3E9',
  park: '#D0E9CA',
  tree: '#BBDDB4',
  water: '#B3D7F5',
  street: '#FFFFFF',
  avenue: '#FFFFFF',
  casing: '#D5D9E0',
  label: '#6B7280',
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  land: '#1E232C',
  building: '#252B36',
  park: '#1C352B',
  tree: '#234435',
  water: '#173354',
  street: '#343C4A',
  avenue: '#475163',
  casing: '#191D25',
  label: '#A9B2C1',
};

interface CityLayerProps {
  camera: Camera;
}

export function CityLayer({ camera }: CityLayerProps): ReactNode {
  const colors = useTheme().isDark ? DARK_COLORS : LIGHT_COLORS;
  const grid = createStreetGrid(camera);
  const shapes = createCityShapes(grid);
  // From bottom to top. Avenues are drawn over rivers, as bridges.
  const strokes = [
    { path: shapes.trees, color: colors.tree, widthInBlocks: 0.11 },
    { path: shapes.streets, color: colors.street, widthInBlocks: 0.1 },
    { path: shapes.rivers, color: colors.street, widthInBlocks: 0.98 },
    { path: shapes.rivers, color: colors.park, widthInBlocks: 0.8 },
    { path: shapes.rivers, color: colors.water, widthInBlocks: 0.56 },
    { path: shapes.avenues, color: colors.casing, widthInBlocks: 0.19 },
    { path: shapes.avenues, color: colors.avenue, widthInBlocks: 0.17 },
  ];

  return (
    <G>
      <Rect width={camera.width} height={camera.height} fill={colors.land} />
      <Path d={shapes.buildings} fill={colors.building} />
      <Path d={shapes.parks} fill={colors.park} />
      {strokes.map(({ path, color, widthInBlocks }, index) => (
        <Path
          key={index}
          d={path}
          fill="none"
          stroke={color}
          strokeWidth={widthInBlocks * grid.blockPoints}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
      {shapes.labels.map(({ key, name, x, y, angleDegrees }) => (
        <Text
          key={key}
          transform={`translate(${x} ${y}) rotate(${angleDegrees})`}
          dy={3}
          textAnchor="middle"
          fontSize={9}
          fontWeight="500"
          fill={colors.label}
        >
          {name}
        </Text>
      ))}
    </G>
  );
}
