import type { Tokens } from '@shared/contracts/auth';

/** `denied` only when the person has refused. `unavailable` when this device has no such thing. */
export type PermissionState = 'granted' | 'denied' | 'undetermined' | 'unavailable';

export interface Permission {
  /** Never prompts. */
  permission(): Promise<PermissionState>;
  request(): Promise<PermissionState>;
}

/** One value in the safest store that the device has. */
export interface Secret<Value> {
  load(): Promise<Value | null>;
  save(value: Value): Promise<void>;
  clear(): Promise<void>;
}

export interface StoredSignIn extends Tokens {
  email: string;
}

export interface DeviceContact {
  id: string;
  name: string;
  company: string | null;
  /** As they were typed into the phone. */
  numbers: string[];
}

export interface PickedFile {
  name: string;
  size: number;
  uri: string;
}

interface SharedFile {
  name: string;
  mimeType: string;
}

type Unsubscribe = () => void;
type PushListener = (data: Record<string, unknown>) => void;

/** What the app needs from the phone or browser that it runs on. */
export interface Device {
  tokens: Secret<StoredSignIn>;
  /** The refresh tokens of sign-outs that the server has yet to hear of. */
  unsentSignOuts: Secret<string[]>;
  contacts: Permission & { list(): Promise<DeviceContact[]> };
  microphone: Permission;
  push: Permission & {
    /** Null where pushes cannot be received. */
    token(): Promise<string | null>;
    /** Whether `forgetMember` can stop them without a connection. */
    stopsOffline: boolean;
    onArrival(listener: PushListener): Unsubscribe;
    /** Also reports the tap that started the app. */
    onTap(listener: PushListener): Unsubscribe;
  };
  files: {
    /** Null when the person cancels. */
    pick(mimeTypes: string[]): Promise<PickedFile | null>;
    read(uri: string): Promise<ArrayBuffer>;
    /** The share sheet on a phone, a download in a browser. */
    shareFile(file: SharedFile & { bytes: Uint8Array }): Promise<void>;
    shareUrl(file: SharedFile & { url: string }): Promise<void>;
  };
  /** Stops pushes, and removes the notifications and shared files of whoever was signed in. Never fails. */
  forgetMember(): Promise<unknown>;
  /** Opens the device's own dialler. Fails on one that has none. */
  dial(number: string): Promise<void>;
  /** False where an app cannot open them. */
  openSettings(): Promise<boolean>;
  /** A hint that the connection is worth trying afresh. */
  onNetworkChange(listener: () => void): Unsubscribe;
}
