import type { Api } from '../api/types';

interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

export interface TokenVault {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
}

export interface Network {
  isConnected(): Promise<boolean>;
  /** Returns the function that stops listening. */
  onConnect(listener: () => void): () => void;
}

export interface Sharing {
  copy(text: string): Promise<void>;
  /** False when the owner closed the sheet without sharing. */
  share(text: string): Promise<boolean>;
  /** False when WhatsApp is not installed or would not open. */
  sendToWhatsApp(text: string): Promise<boolean>;
}

export interface Files {
  /** Writes a text file and lets the owner choose where it goes. */
  exportText(name: string, text: string): Promise<void>;
  clearExports(): Promise<void>;
}

export interface Browser {
  openPage(url: string): Promise<void>;
  /** The address that the flow came back to, or null if the owner left it. */
  openSignIn(url: string): Promise<string | null>;
}

/** Everything the app needs from the device that it runs on. The entry point hands these in. */
export interface Services {
  storage: KeyValueStorage;
  vault: TokenVault;
  network: Network;
  sharing: Sharing;
  files: Files;
  browser: Browser;
  /** Called on first use, so that a guest's launch loads no network code. */
  connect(): Api;
  newId(): string;
  now(): number;
  /** Called once there is a screen to show. */
  hideSplash(): void;
}
