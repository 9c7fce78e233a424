import type { LinkingOptions } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type RouteParameters = {
  FirstRun: undefined;
  Home: undefined;
  /**
   * `text` comes from another app or from a link, where a repeated parameter gives an array.
   * A link's parameters are strings, so it cannot pass the `true` that starts the microphone.
   */
  Capture: { text?: string | string[]; startsListening?: boolean } | undefined;
  MemoryDetail: { id: string };
  Tasks: undefined;
  Ask: undefined;
  Briefing: undefined;
  ToBuy: undefined;
  Calendar: undefined;
  Settings: undefined;
  AiSettings: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof RouteParameters> = NativeStackScreenProps<
  RouteParameters,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RouteParameters {}
  }
}

export const LINKING: LinkingOptions<RouteParameters> = {
  prefixes: ['homewren://'],
  config: {
    initialRouteName: 'Home',
    screens: {
      FirstRun: 'welcome',
      Home: '',
      Capture: 'capture',
      MemoryDetail: 'memory/:id',
      Tasks: 'tasks',
      Ask: 'ask',
      Briefing: 'briefing',
      ToBuy: 'to-buy',
      Calendar: 'calendar',
      Settings: 'settings',
      AiSettings: 'settings/ai',
      About: 'settings/about',
    },
  },
};
