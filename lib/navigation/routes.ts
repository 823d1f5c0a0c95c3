/** The id that makes an editor create a record. */
export const newId = 'new';

/** A list, and the record that is open beside it on a desk. */
type Listing = { selected?: string } | undefined;
type Editing = { id: string };

/** They come from an address that anyone can type, so the screen checks them. */
type Filters = Record<string, string | undefined> | undefined;

export type TabParams = {
  Home: undefined;
  Calls: undefined;
  Log: Filters;
  Reports: Filters;
  Settings: undefined;
};

export type PageParams = {
  Dialer: undefined;
  ActiveCall: undefined;
  CallDetail: Editing;
  Team: undefined;
  Profile: undefined;
  Answering: undefined;
  WorkingHours: undefined;
  Admin: undefined;
  Members: Listing;
  Member: Editing;
  Numbers: Listing;
  Number: Editing;
  Groups: Listing;
  Group: Editing;
  Schedules: Listing;
  Schedule: Editing;
  Messages: Listing;
  Message: Editing;
  Menus: Listing;
  Menu: Editing;
  Contacts: Listing;
  Contact: Editing;
  ContactImport: undefined;
  Organisation: undefined;
  Audit: undefined;
  RouteMap: { type: 'number' | 'menu'; id: string };
  TestCall: { numberId?: string; menuId?: string } | undefined;
};

export type RouteParams = TabParams & PageParams;
export type RouteName = keyof RouteParams;
export type TabName = keyof TabParams;
export type PageName = keyof PageParams;

export const tabPaths: Record<TabName, string> = {
  Home: '',
  Calls: 'calls',
  Log: 'log',
  Reports: 'reports',
  Settings: 'settings',
};

export const pagePaths: Record<PageName, string> = {
  Dialer: 'dialer',
  ActiveCall: 'call',
  CallDetail: 'log/:id',
  Team: 'team',
  Profile: 'settings/profile',
  Answering: 'settings/answering',
  WorkingHours: 'settings/working-hours',
  Admin: 'admin',
  Members: 'admin/members',
  Member: 'admin/members/:id',
  Numbers: 'admin/numbers',
  Number: 'admin/numbers/:id',
  Groups: 'admin/groups',
  Group: 'admin/groups/:id',
  Schedules: 'admin/schedules',
  Schedule: 'admin/schedules/:id',
  Messages: 'admin/messages',
  Message: 'admin/messages/:id',
  Menus: 'admin/menus',
  Menu: 'admin/menus/:id',
  Contacts: 'admin/contacts',
  Contact: 'admin/contacts/:id',
  ContactImport: 'admin/contacts/import',
  Organisation: 'admin/organisation',
  Audit: 'admin/audit',
  RouteMap: 'admin/route-map/:type/:id',
  TestCall: 'admin/test-call',
};

export const isTab = (name: RouteName): name is TabName => name in tabPaths;

export const isForAdministrators = (name: RouteName) =>
  isTab(name) ? name === 'Reports' : pagePaths[name].startsWith('admin');

const tabsOfPages: Partial<Record<PageName, TabName>> = {
  Team: 'Home',
  Dialer: 'Calls',
  ActiveCall: 'Calls',
  CallDetail: 'Log',
};

/** The tab that the side rail marks while this route is open. */
export const tabOf = (name: RouteName): TabName => (isTab(name) ? name : (tabsOfPages[name] ?? 'Settings'));
