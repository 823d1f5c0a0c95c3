import { lazy, type ComponentType } from 'react';
import { IncomingSheet } from '@/components/call/incoming-sheet';
import { CallSync } from '@/components/calls/call-sync';
import { OwnCallBar } from '@/components/calls/own-call-bar';
import { WaitingBadge } from '@/components/calls/waiting-badge';
import { PresenceSync } from '@/components/presence/presence-sync';
import { CallBackBadge, LogSync } from '@/components/log/log-sync';
import type { RouteName, TabName } from '@/lib/navigation/routes';
import { CallDetailScreen } from './log/call-detail-screen';
import { LogScreen } from './tabs/log-screen';
import { ActiveCallScreen } from './call/active-call-screen';
import { DialerScreen } from './call/dialer-screen';
import { CallsScreen } from './tabs/calls-screen';
import { HomeScreen } from './tabs/home-screen';
import { SettingsScreen } from './tabs/settings-screen';
import { TeamScreen } from './tabs/team-screen';

/** What only administrators see is loaded when it is first opened. */
export const screens: Partial<Record<RouteName, ComponentType>> = {
  // Everyone
  Log: LogScreen,
  CallDetail: CallDetailScreen,
  Home: HomeScreen,
  Team: TeamScreen,
  Calls: CallsScreen,
  Dialer: DialerScreen,
  ActiveCall: ActiveCallScreen,
  Settings: SettingsScreen,
  Profile: lazy(() => import('./settings/profile-screen')),
  Answering: lazy(() => import('./settings/answering-screen')),
  WorkingHours: lazy(() => import('./settings/working-hours-screen')),
  // Administrators
  Reports: lazy(() => import('./tabs/reports-screen')),
  Admin: lazy(() => import('./admin/admin-screen')),
  Members: lazy(() => import('./admin/members-screen')),
  Member: lazy(() => import('./admin/member-screen')),
  Contacts: lazy(() => import('./admin/contacts-screen')),
  Contact: lazy(() => import('./admin/contact-screen')),
  ContactImport: lazy(() => import('./admin/contact-import-screen')),
  Organisation: lazy(() => import('./admin/organisation-screen')),
  Audit: lazy(() => import('./admin/audit-screen')),
  Numbers: lazy(() => import('./admin/numbers-screen')),
  Number: lazy(() => import('./admin/number-screen')),
  Groups: lazy(() => import('./admin/groups-screen')),
  Group: lazy(() => import('./admin/group-screen')),
  Schedules: lazy(() => import('./admin/schedules-screen')),
  Schedule: lazy(() => import('./admin/schedule-screen')),
};

/** They live for as long as a licensed member is signed in. */
export const alwaysMounted: ComponentType[] = [LogSync, PresenceSync, CallSync, IncomingSheet];

/** Drawn above every screen. */
export const bars: ComponentType[] = [OwnCallBar];

export const tabBadges: Partial<Record<TabName, ComponentType>> = { Log: CallBackBadge, Calls: WaitingBadge };
