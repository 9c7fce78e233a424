import { useWindowDimensions, View } from 'react-native';
import { G, Path, Svg } from 'react-native-svg';
import { useAppTheme } from '../../hooks/useAppTheme';
import { WREN_PATHS } from '../Brand/wrenDrawing';
import { DRAWING_WIDTH } from './slideDrawings';
import type { Drawing } from './slideDrawings';

interface LineDrawingProps {
  drawing: Drawing;
}

// In a shorter window the drawing shrinks, which leaves room for the text below it.
const REFERENCE_WINDOW_HEIGHT = 740;

function renderPaths(paths: Record<string, string>) {
  return Object.entries(paths).map(([name, pathData]) => <Path key={name} d={pathData} />);
}

export function LineDrawing({ drawing }: LineDrawingProps) {
  const { colors } = useAppTheme();
  const scale = useWindowDimensions().height / REFERENCE_WINDOW_HEIGHT;
  return (
    <View aria-hidden style={{ height: drawing.height * scale }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${DRAWING_WIDTH} ${drawing.height}`}>
        <G stroke={colors.onSurface} strokeWidth={2.6} strokeLinecap="round" strokeLinejoin="round">
          <G fill={colors.surfaceVariant}>{renderPaths(drawing.shadedShapes)}</G>
          <G fill="none">{renderPaths(drawing.lines)}</G>
          <G fill={colors.onSurface}>{renderPaths(drawing.solidShapes)}</G>
        </G>
        <G fill={colors.onSurface} transform={drawing.wrenTransform}>
          {renderPaths(WREN_PATHS)}
        </G>
      </Svg>
    </View>
  );
}
