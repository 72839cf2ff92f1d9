import type { DocumentKey } from '@bidtayaar/core';
import type { NavigatorScreenParams } from '@react-navigation/native';

/** In the order in which each builds on the last. */
export const TOOLS = ['Eligibility', 'Revenue', 'Pricing', 'Effort'] as const;
export type Tool = (typeof TOOLS)[number];

export const GUIDES = ['Learn', 'PortalSteps'] as const;
export type Guide = (typeof GUIDES)[number];

export type Tab = 'Home' | 'Tools' | 'Checklist' | 'Report' | 'SaveProgress';
export type TabRoutes = Record<Tab, undefined>;

type Detail = 'Plans' | 'Settings' | 'Language' | 'About' | 'SignIn' | 'Help' | 'Privacy';
export type StackRoutes = Record<Tool | Guide | Detail, undefined> & {
  Tabs: NavigatorScreenParams<TabRoutes>;
  Document: { document: DocumentKey };
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation learns the routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
