import type { NativeSyntheticEvent } from 'react-native';

// View props that React Native's TypeScript declarations omit.
declare module 'react-native' {
  interface ViewProps {
    inert?: boolean;
    onKeyUp?: (event: NativeSyntheticEvent<{ key: string }>) => void;
  }
}
