import { lazy, type ComponentType } from 'react';
import type { RouteName, TabName } from '@/lib/navigation/routes';

/** What only administrators see is loaded when it is first opened. */
export const screens: Partial<Record<RouteName, ComponentType>> = {
  // Everyone
  // Administrators
  Numbers: lazy(() => import('./admin/numbers-screen')),
  Number: lazy(() => import('./admin/number-screen')),
  Groups: lazy(() => import('./admin/groups-screen')),
  Group: lazy(() => import('./admin/group-screen')),
  Schedules: lazy(() => import('./admin/schedules-screen')),
  Schedule: lazy(() => import('./admin/schedule-screen')),
};

/** They live for as long as a licensed member is signed in. */
export const alwaysMounted: ComponentType[] = [];

/** Drawn above every screen. */
export const bars: ComponentType[] = [];

export const tabBadges: Partial<Record<TabName, ComponentType>> = {};
