import { jest } from '@jest/globals';
import { Platform } from 'react-native';

export const display = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

const newPhone = () => ({
  language: 'en',
  keychain: new Map(),
  files: new Map(),
  contacts: [],
  permissions: { contacts: 'granted', microphone: 'granted', push: 'granted' },
  /** What the person says when the system asks. */
  answers: { contacts: 'granted', microphone: 'granted', push: 'granted' },
  inSimCall: false,
  pushToken: 'ExponentPushToken[test]',
  lastTap: null,
  pushListeners: { arrival: new Set(), tap: new Set() },
  recordingUri: 'file:///cache/recording.m4a',
});

/** The state behind the stand-ins for the phone's native modules. It starts afresh for each test. */
export const phone = newPhone();
export const resetPhone = () => Object.assign(phone, newPhone());

const notificationOf = (data) => ({ request: { content: { data } } });
export const deliverPush = (data) => phone.pushListeners.arrival.forEach((listener) => listener(notificationOf(data)));

/** Before the app is opened, this is the tap that starts it. */
export function tapPush(data) {
  const tap = (phone.lastTap = { notification: notificationOf(data) });
  phone.pushListeners.tap.forEach((listener) => listener(tap));
}

/** Android calls notifications denied until they are allowed, and asks again after one refusal. */
function statusOf(kind) {
  const onAndroid = Platform.OS === 'android';
  const granted = phone.permissions[kind] === 'granted';
  const status = onAndroid && kind === 'push' && !granted ? 'denied' : phone.permissions[kind];
  return { status, granted, canAskAgain: onAndroid || status !== 'denied' };
}
const read = (kind) => async () => statusOf(kind);
const ask = (kind) =>
  jest.fn(async () => {
    if (phone.permissions[kind] === 'undetermined') phone.permissions[kind] = phone.answers[kind];
    return statusOf(kind);
  });

const listenTo = (kind) => (listener) => {
  phone.pushListeners[kind].add(listener);
  return { remove: () => phone.pushListeners[kind].delete(listener) };
};

const spies = (...names) => Object.fromEntries(names.map((name) => [name, jest.fn(async () => {})]));

export const player = {
  ...spies('pause', 'replace', 'seekTo', 'setPlaybackRate', 'release'),
  play: jest.fn(() => {
    if (phone.inSimCall) throw new Error('Session activation failed');
  }),
  addListener: () => ({ remove() {} }),
};
export const recorder = {
  ...spies('prepareToRecordAsync', 'record', 'stop'),
  uri: phone.recordingUri,
  getStatus: () => ({ isRecording: false, durationMillis: 0, metering: -20 }),
};

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }
}

class Directory extends Entry {
  #contents = () => [...phone.files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
  get exists() {
    return this.#contents().length > 0;
  }
  create() {}
  delete = () => this.#contents().forEach((uri) => phone.files.delete(uri));
}

class File extends Entry {
  create = () => phone.files.set(this.uri, new Uint8Array());
  write = (bytes) => phone.files.set(this.uri, bytes);
  arrayBuffer = async () => new Uint8Array(phone.files.get(this.uri)).buffer;
  static downloadFileAsync = jest.fn(async (_url, file) => file);
}

export const nativeModules = {
  audio: {
    ...spies('setAudioModeAsync'),
    RecordingPresets: { HIGH_QUALITY: {} },
    getRecordingPermissionsAsync: read('microphone'),
    requestRecordingPermissionsAsync: ask('microphone'),
    createAudioPlayer: () => player,
    useAudioPlayer: () => player,
    useAudioPlayerStatus: () => ({ playing: false, isLoaded: false, currentTime: 0, duration: 0, error: null }),
    useAudioRecorder: () => recorder,
    useAudioRecorderState: recorder.getStatus,
  },
  contacts: {
    getPermissionsAsync: read('contacts'),
    requestPermissionsAsync: ask('contacts'),
    ContactField: { FULL_NAME: 'fullName', COMPANY: 'company', PHONES: 'phones' },
    Contact: { getAllDetails: jest.fn(async () => phone.contacts) },
  },
  documentPicker: { getDocumentAsync: jest.fn(async () => ({ canceled: true, assets: null })) },
  fileSystem: { Directory, File, Paths: { cache: 'file:///cache' } },
  linking: spies('openSettings', 'openURL'),
  localization: { getLocales: () => [{ languageCode: phone.language }] },
  notifications: {
    ...spies('setNotificationChannelAsync', 'dismissAllNotificationsAsync', 'unregisterForNotificationsAsync'),
    AndroidImportance: { MAX: 7 },
    getPermissionsAsync: read('push'),
    requestPermissionsAsync: ask('push'),
    getExpoPushTokenAsync: jest.fn(async () => ({ data: phone.pushToken })),
    addNotificationReceivedListener: listenTo('arrival'),
    addNotificationResponseReceivedListener: listenTo('tap'),
    getLastNotificationResponse: () => phone.lastTap,
    clearLastNotificationResponse: () => (phone.lastTap = null),
  },
  secureStore: {
    getItemAsync: async (key) => phone.keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void phone.keychain.set(key, value),
    deleteItemAsync: async (key) => void phone.keychain.delete(key),
  },
  sharing: spies('shareAsync'),
};
