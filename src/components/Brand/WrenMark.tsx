import { Path, Svg } from 'react-native-svg';
import { useToneColour } from '../../hooks/useAppTheme';
import { WREN_PATHS, WREN_VIEW_BOX } from './wrenDrawing';

interface WrenMarkProps {
  size: number;
}

/** The app's logo. It is decorative, so screen readers skip it. */
export function WrenMark({ size }: WrenMarkProps) {
  const inkColour = useToneColour('default');
  return (
    <Svg width={size} height={size} viewBox={WREN_VIEW_BOX} aria-hidden>
      {Object.entries(WREN_PATHS).map(([name, pathData]) => (
        <Path key={name} d={pathData} fill={inkColour} />
      ))}
    </Svg>
  );
}
