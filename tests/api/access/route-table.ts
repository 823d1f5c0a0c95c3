const period = 'from=2030-01-01&to=2030-01-31';
const overflow = (ids) => ({ overflowTargetType: 'member', overflowTargetId: ids.member });
const group = (ids) => ({ name: 'Support', memberIds: [ids.member], ...overflow(ids) });
const menu = (ids) => ({
  name: 'Second',
  greetingMessageId: ids.message,
  options: [{ digit: '1', targetType: 'group', targetId: ids.group }],
  timeoutTargetType: 'member',
  timeoutTargetId: ids.member,
  invalidTargetType: 'message',
  invalidTargetId: ids.message,
});
const number = (ids) => ({
  label: 'Second',
  entryTargetType: 'menu',
  entryTargetId: ids.menu,
  scheduleId: ids.schedule,
  closedTargetType: 'group',
  closedTargetId: ids.group,
  announcementMessageId: ids.message,
});
const ownSettings = (ids) => ({
  name: 'Aino Aalto',
  displayNumberId: ids.number,
  workingHours: [{ day: 1, open: '08:00', close: '16:00' }],
  fallbackTargetType: 'group',
  fallbackTargetId: ids.group,
});
const schedule = () => ({
  name: 'Office',
  weekly: [{ day: 1, open: '08:00', close: '16:00' }],
  exceptions: [{ date: '2030-12-24', closed: true }],
});
const state = () => ({ state: 'away', note: 'Lunch', stateUntil: new Date(Date.now() + 86_400_000).toISOString() });
const contact = () => ({ name: 'Test Oy', company: 'Test', numbers: ['040 123 4567'] });
const message = () => ({ name: 'Hello', text: 'Hello', language: 'en' });

/** Every route: who may use it, what its `:id` names, and a sound body or query. */
export const routeTable = {
  'POST /auth/signin': { needs: 'nothing', body: () => ({ email: 'aino@example.com', code: '123456' }) },
  'POST /auth/refresh': { needs: 'nothing', body: () => ({ refreshToken: 'token' }) },
  'POST /auth/signout': { needs: 'nothing', body: () => ({ refreshToken: 'token' }) },
  'GET /health': { needs: 'nothing' },
  'GET /recordings/:id/audio': { needs: 'nothing', id: 'recording', query: 'token=unsigned' },
  'GET /me': { needs: 'token' },

  'PATCH /organisation': {
    needs: 'admin',
    body: () => ({ name: 'Koivu Oy', timezone: 'Europe/Helsinki', outageNumber: '0401234567' }),
  },
  'GET /timezones': { needs: 'admin' },
  'GET /health/lines': { needs: 'licence' },
  'GET /audit': { needs: 'admin' },
  'GET /licences': { needs: 'admin' },
  'PATCH /licences/:id': { needs: 'admin', id: 'licence', body: (ids) => ({ memberId: ids.member }) },

  'GET /members': { needs: 'licence' },
  'GET /members/:id': { needs: 'licence', id: 'member' },
  'POST /members': {
    needs: 'admin',
    body: () => ({ email: 'new@example.com', name: 'New', mobileNumber: '0401234567' }),
  },
  'PATCH /members/me': { needs: 'licence', body: ownSettings },
  'PATCH /members/:id': { needs: 'admin', id: 'member', body: ownSettings },
  'DELETE /members/:id': { needs: 'admin', id: 'member' },
  'GET /members/me/state': { needs: 'licence' },
  'PUT /members/me/state': { needs: 'licence', body: state },
  'PUT /members/:id/state': { needs: 'admin', id: 'member', body: state },

  'GET /numbers': { needs: 'licence' },
  'GET /numbers/:id': { needs: 'licence', id: 'number' },
  'POST /numbers': { needs: 'admin', body: (ids) => ({ ...number(ids), e164: ids.unusedNumber }) },
  'PATCH /numbers/:id': { needs: 'admin', id: 'number', body: number },
  'DELETE /numbers/:id': { needs: 'admin', id: 'number' },

  'GET /groups': { needs: 'licence' },
  'GET /groups/:id': { needs: 'licence', id: 'group' },
  'POST /groups': { needs: 'admin', body: group },
  'PATCH /groups/:id': { needs: 'admin', id: 'group', body: group },
  'DELETE /groups/:id': { needs: 'admin', id: 'group' },
  'PUT /groups/:id/membership': { needs: 'licence', id: 'group', body: () => ({ joined: true }) },

  'GET /schedules': { needs: 'licence' },
  'GET /schedules/holidays': { needs: 'admin' },
  'GET /schedules/:id': { needs: 'licence', id: 'schedule' },
  'POST /schedules': { needs: 'admin', body: schedule },
  'PATCH /schedules/:id': { needs: 'admin', id: 'schedule', body: schedule },
  'DELETE /schedules/:id': { needs: 'admin', id: 'schedule' },

  'GET /messages': { needs: 'admin' },
  'GET /messages/:id': { needs: 'admin', id: 'message' },
  'POST /messages': { needs: 'admin', body: message },
  'POST /messages/speech': { needs: 'admin', body: message },
  'POST /messages/audio': { needs: 'admin' },
  'PATCH /messages/:id': { needs: 'admin', id: 'message', body: message },
  'DELETE /messages/:id': { needs: 'admin', id: 'message' },

  'GET /menus': { needs: 'admin' },
  'GET /menus/usage': { needs: 'admin' },
  'GET /menus/:id': { needs: 'admin', id: 'menu' },
  'POST /menus': { needs: 'admin', body: menu },
  'PATCH /menus/:id': { needs: 'admin', id: 'menu', body: menu },
  'DELETE /menus/:id': { needs: 'admin', id: 'menu' },
  'GET /uses': { needs: 'admin', query: 'of=00000000-0000-4000-8000-000000000000' },
  'POST /test-call': { needs: 'admin', body: (ids) => ({ startType: 'number', startId: ids.number, inputs: ['1'] }) },

  'GET /contacts': { needs: 'licence' },
  'GET /contacts/:id': { needs: 'licence', id: 'contact' },
  'POST /contacts': { needs: 'licence', body: contact },
  'POST /contacts/import': { needs: 'admin' },
  'PATCH /contacts/:id': { needs: 'admin', id: 'contact', body: contact },
  'DELETE /contacts/:id': { needs: 'admin', id: 'contact' },

  'GET /calls/live': { needs: 'licence' },
  'GET /calls/transfer-targets': { needs: 'licence' },
  'POST /calls': {
    needs: 'licence',
    body: (ids) => ({ to: '040 123 4567', displayNumberId: ids.number }),
    otherBody: (ids) => ({ memberId: ids.member }),
  },
  'POST /calls/:id/answer': { needs: 'licence', id: 'liveCall' },
  'POST /calls/:id/decline': { needs: 'licence', id: 'liveCall' },
  'POST /calls/:id/hold': { needs: 'licence', id: 'liveCall' },
  'POST /calls/:id/resume': { needs: 'licence', id: 'liveCall' },
  'POST /calls/:id/mute': { needs: 'licence', id: 'liveCall', body: () => ({ muted: true }) },
  'POST /calls/:id/record': { needs: 'licence', id: 'liveCall', body: () => ({ recording: true }) },
  'POST /calls/:id/digits': { needs: 'licence', id: 'liveCall', body: () => ({ digits: '1' }) },
  'POST /calls/:id/transfer': {
    needs: 'licence',
    id: 'liveCall',
    body: (ids) => ({ targetType: 'member', targetId: ids.member, mode: 'blind', note: 'Invoice' }),
    otherBody: (ids) => ({ targetType: 'group', targetId: ids.group }),
  },
  'POST /calls/:id/transfer/complete': { needs: 'licence', id: 'liveCall' },
  'POST /calls/:id/transfer/cancel': { needs: 'licence', id: 'liveCall' },
  'POST /calls/:id/transfer/swap': { needs: 'licence', id: 'liveCall' },
  'POST /calls/:id/hangup': { needs: 'licence', id: 'liveCall' },

  'GET /calls': { needs: 'licence' },
  'GET /calls/:id': { needs: 'licence', id: 'call' },
  'PATCH /calls/:id': { needs: 'licence', id: 'call', body: () => ({ note: 'Called back' }) },
  'GET /call-backs': { needs: 'licence' },
  'POST /call-backs/:id/take': { needs: 'licence', id: 'callBack' },
  'POST /call-backs/:id/release': { needs: 'licence', id: 'callBack' },
  'DELETE /call-backs/:id': { needs: 'licence', id: 'callBack' },
  'POST /recordings/:id/export': { needs: 'admin', id: 'recording' },
  'DELETE /recordings/:id': { needs: 'admin', id: 'recording' },
  'GET /reports': { needs: 'admin', query: period },
  'GET /reports/csv': { needs: 'admin', query: period },
};

/** A sound request to the route, about the records in `ids`. */
export function requestTo(name: string, ids) {
  const [method, pattern] = name.split(' ');
  const { id, query, body } = routeTable[name];
  return { method, path: `${pattern.replace(':id', ids[id])}?${query ?? ''}`, body: body?.(ids) };
}

export const routeName = ({ method, path }) => `${method.toUpperCase()} ${path}`;
