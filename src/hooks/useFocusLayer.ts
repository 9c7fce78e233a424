import { createContext, useContext } from 'react';
import type { ViewProps } from 'react-native';

interface FocusLayerState {
  /** Whether a dialog is open above the layer. */
  isCovered: boolean;
  onButtonFocus?: ViewProps['onFocus'];
}

export const FocusLayerContext = createContext<FocusLayerState>({ isCovered: false });

export function useIsCovered(): boolean {
  return useContext(FocusLayerContext).isCovered;
}

/** Android cannot take a subtree out of the keyboard's focus order, so each button opts out. */
export function useButtonFocusProps() {
  const { isCovered, onButtonFocus } = useContext(FocusLayerContext);
  return isCovered ? { accessible: false, focusable: false } : { onFocus: onButtonFocus };
}
