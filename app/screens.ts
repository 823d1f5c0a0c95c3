import { createElement, lazy, useState, type ComponentType } from 'react';
import type { RouteName } from '@/lib/navigation/routes';
import { CallDetailScreen } from './log/call-detail-screen';
import { LogScreen } from './tabs/log-screen';
import { ActiveCallScreen } from './call/active-call-screen';
import { DialerScreen } from './call/dialer-screen';
import { CallsScreen } from './tabs/calls-screen';
import { HomeScreen } from './tabs/home-screen';
import { SettingsScreen } from './tabs/settings-screen';
import { TeamScreen } from './tabs/team-screen';

type LaterScreens = typeof import('./later-screens');
let loaded: LaterScreens | undefined;

/** A screen that daily work does not need is loaded when the first of its kind is opened. */
function later(name: keyof LaterScreens) {
  const fetched = lazy<ComponentType>(async () => {
    loaded = await import('./later-screens');
    return { default: loaded[name] };
  });
  return function LaterScreen() {
    // `lazy` would flash its spinner once for each screen, even when the code is already here.
    const [screen] = useState<ComponentType>(() => loaded?.[name] ?? fetched);
    return createElement(screen);
  };
}

export const screens: Record<RouteName, ComponentType> = {
  // Everyone
  Log: LogScreen,
  CallDetail: CallDetailScreen,
  Home: HomeScreen,
  Team: TeamScreen,
  Calls: CallsScreen,
  Dialer: DialerScreen,
  ActiveCall: ActiveCallScreen,
  Settings: SettingsScreen,
  Profile: later('Profile'),
  Answering: later('Answering'),
  WorkingHours: later('WorkingHours'),
  // Administrators
  Reports: later('Reports'),
  Admin: later('Admin'),
  Members: later('Members'),
  Member: later('Member'),
  Contacts: later('Contacts'),
  Contact: later('Contact'),
  ContactImport: later('ContactImport'),
  Organisation: later('Organisation'),
  Audit: later('Audit'),
  Numbers: later('Numbers'),
  Number: later('Number'),
  Groups: later('Groups'),
  Group: later('Group'),
  Schedules: later('Schedules'),
  Schedule: later('Schedule'),
  Messages: later('Messages'),
  Message: later('Message'),
  Menus: later('Menus'),
  Menu: later('Menu'),
  RouteMap: later('RouteMap'),
  TestCall: later('TestCall'),
};
