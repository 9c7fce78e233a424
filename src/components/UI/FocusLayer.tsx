import { useEffect, useMemo, useRef } from 'react';
import { View } from 'react-native';
import type { FocusEvent, ViewProps } from 'react-native';
import { FocusLayerContext } from '../../hooks/useFocusLayer';

interface FocusLayerProps extends Pick<ViewProps, 'children' | 'style'> {
  isCovered: boolean;
}

/**
 * While `isCovered`, neither a screen reader nor a keyboard reaches `children`. Afterwards, the
 * keyboard focus returns to the button that had it.
 */
export function FocusLayer({ isCovered, style, children }: FocusLayerProps) {
  const focusedButtonRef = useRef<FocusEvent['target']>(null);
  const layerState = useMemo(
    () => ({
      isCovered,
      onButtonFocus(event: FocusEvent) {
        focusedButtonRef.current = event.target;
      },
    }),
    [isCovered],
  );
  useEffect(() => {
    if (!isCovered) focusedButtonRef.current?.focus();
  }, [isCovered]);

  return (
    <View collapsable={false} aria-hidden={isCovered} inert={isCovered} style={style}>
      <FocusLayerContext value={layerState}>{children}</FocusLayerContext>
    </View>
  );
}
