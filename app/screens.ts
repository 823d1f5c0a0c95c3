import { lazy, type ComponentType } from 'react';
import type { RouteName, TabName } from '@/lib/navigation/routes';

/** What only administrators see is loaded when it is first opened. */
export const screens: Partial<Record<RouteName, ComponentType>> = {
  // Everyone
  // Administrators
};

/** They live for as long as a licensed member is signed in. */
export const alwaysMounted: ComponentType[] = [];

/** Drawn above every screen. */
export const bars: ComponentType[] = [];

export const tabBadges: Partial<Record<TabName, ComponentType>> = {};
