import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

export type TabParams = Record<'Today' | 'Visits' | 'Meds' | 'Mood' | 'More', undefined>;

/**
 * Each folder's `routes.ts` adds its screens here. Params outlive a lock, so they hold ids, days
 * and choices, and never the person's text.
 */
export interface Routes {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
}

export type StackParams = { [Name in keyof Routes]: Routes[Name] };

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<StackParams, Name>;

/** Screens load on first use, or when the app is idle. */
export type ScreenLoaders<Names extends keyof Routes> = {
  [Name in Names]: () => Promise<ComponentType<ScreenProps<Name>>>;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how the library types useNavigation
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- as above
    interface RootParamList extends StackParams {}
  }
}
