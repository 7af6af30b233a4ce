import { Blob } from 'node:buffer';
import { createHash, randomUUID } from 'node:crypto';
import { Platform } from 'react-native';

interface ScheduledAlert {
  identifier: string;
  content: { title: string; body: string; data: { path: string } };
  trigger: { date: number };
}

/** What a phone keeps while the app is closed, and stand-ins for the native modules that reach it. */
export class Device {
  storage = new Map<string, string>();
  files = new Map<string, Uint8Array>();
  keychain = new Map<string, string>();
  keychainFails = false;
  alerts = new Map<string, ScheduledAlert>();
  /** The alerts that were shown at once. One replaces an earlier one with its identifier. */
  raised: (ScheduledAlert['content'] & { identifier?: string })[] = [];
  tapped?: ScheduledAlert['content'];
  sharedFiles: { bytes?: Uint8Array; mimeType: string }[] = [];
  alertsAllowed = true;
  /** What the user answers when asked to allow alerts. */
  agreesToAlerts = true;
  timesAsked = 0;
  allowsBackgroundTasks = true;
  /** What `app.config.ts` put in the build. */
  appConfig: object = {};
  tasks = new Map<string, () => Promise<unknown>>();
  registeredTasks = new Set<string>();
  private hasChannel = false;
  private launches = 0;

  /** As on iOS, the keychain outlives the app. */
  uninstall() {
    [this.storage, this.files, this.alerts].forEach((kept) => kept.clear());
  }

  mockNativeModules() {
    const launch = ++this.launches;
    jest.doMock('@react-native-async-storage/async-storage', () => this.asyncStorage(launch));
    jest.doMock('expo-secure-store', () => this.secureStore());
    jest.doMock('expo-file-system', () => this.fileSystem());
    jest.doMock('expo-notifications', () => this.notifications());
    jest.doMock('expo-sharing', () => ({
      shareAsync: async (uri: string, { mimeType }: { mimeType: string }) =>
        void this.sharedFiles.push({ bytes: this.files.get(uri), mimeType }),
    }));
    jest.doMock('expo-crypto', () => ({
      randomUUID,
      CryptoDigestAlgorithm: { SHA256: 'sha256' },
      digestStringAsync: async (algorithm: string, text: string) =>
        createHash(algorithm).update(text).digest('hex'),
    }));
    jest.doMock('expo-constants', () => ({ __esModule: true, default: { expoConfig: this.appConfig } }));
    jest.doMock('expo-image', () => ({
      Image: Object.assign(() => null, { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() }),
    }));
    jest.doMock('expo-task-manager', () => ({ defineTask: this.tasks.set.bind(this.tasks) }));
    jest.doMock('expo-background-task', () => ({
      BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
      BackgroundTaskStatus: { Restricted: 1, Available: 2 },
      getStatusAsync: async () => (this.allowsBackgroundTasks ? 2 : 1),
      registerTaskAsync: async (name: string) => this.registeredTasks.add(name),
    }));
  }

  private asyncStorage(launch: number) {
    const { storage } = this;
    // An app that was closed stores nothing more, though its code lingers in this process.
    const whileRunning = (change: () => unknown) =>
      launch === this.launches ? Promise.resolve(void change()) : new Promise(() => undefined);
    return {
      getItem: async (key: string) => storage.get(key) ?? null,
      setItem: (key: string, value: string) => whileRunning(() => storage.set(key, value)),
      removeItem: (key: string) => whileRunning(() => storage.delete(key)),
      getAllKeys: async () => [...storage.keys()].sort(),
      multiGet: async (keys: string[]) => keys.map((key) => [key, storage.get(key) ?? null]),
    };
  }

  private secureStore() {
    const keychain = () => {
      if (this.keychainFails) throw new Error('User interaction is not allowed');
      return this.keychain;
    };
    return {
      getItemAsync: async (key: string) => keychain().get(key) ?? null,
      setItemAsync: async (key: string, value: string) => void keychain().set(key, value),
      deleteItemAsync: async (key: string) => void keychain().delete(key),
    };
  }

  private fileSystem() {
    const { files } = this;
    type Part = string | { uri: string };
    const uriOf = (parts: Part[]) =>
      parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');

    class Directory {
      uri: string;
      constructor(...parts: Part[]) {
        this.uri = uriOf(parts);
      }
      create() {}
      exists = true;
      list() {
        return [...files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new File(uri));
      }
    }
    class File extends Blob {
      uri: string;
      constructor(...parts: Part[]) {
        super([files.get(uriOf(parts)) ?? '']);
        this.uri = uriOf(parts);
      }
      static async downloadFileAsync(
        url: string,
        target: File,
        options: { headers: Record<string, string>; idempotent?: boolean },
      ) {
        if (target.exists && !options.idempotent) throw new Error('DestinationAlreadyExists');
        const response = await fetch(url, { headers: options.headers });
        if (!response.ok) throw new Error(`UnableToDownload: ${response.status}`);
        files.set(target.uri, new Uint8Array(await response.arrayBuffer()));
        return target;
      }
      lastModified = Date.now();
      get name() {
        return this.uri.split('/').at(-1);
      }
      get exists() {
        return files.has(this.uri);
      }
      write(content: string, options?: { encoding: BufferEncoding }) {
        files.set(this.uri, Buffer.from(content, options?.encoding));
      }
      async move(target: File) {
        files.set(target.uri, files.get(this.uri)!);
        this.delete();
      }
      delete() {
        files.delete(this.uri);
      }
    }
    return { Directory, File, Paths: { document: 'file:///documents', cache: 'file:///cache' } };
  }

  private notifications() {
    return {
      AndroidImportance: { HIGH: 6 },
      SchedulableTriggerInputTypes: { DATE: 'date' },
      setNotificationHandler() {},
      setNotificationChannelAsync: async () => void (this.hasChannel = true),
      getPermissionsAsync: async () => ({ granted: this.alertsAllowed }),
      requestPermissionsAsync: async () => {
        if (Platform.OS === 'android' && !this.hasChannel) return;
        this.timesAsked++;
        this.alertsAllowed = this.agreesToAlerts;
      },
      getAllScheduledNotificationsAsync: async () => [...this.alerts.values()],
      scheduleNotificationAsync: async (alert: ScheduledAlert) => {
        const { identifier, content, trigger } = alert;
        if (trigger?.date) return void this.alerts.set(identifier, alert);
        const kept = this.raised.filter((shown) => !identifier || shown.identifier !== identifier);
        this.raised = [...kept, { ...content, identifier }];
      },
      useLastNotificationResponse: () =>
        this.tapped && { notification: { request: { content: this.tapped } } },
      clearLastNotificationResponse: () => (this.tapped = undefined),
      cancelScheduledNotificationAsync: async (identifier: string) => void this.alerts.delete(identifier),
      cancelAllScheduledNotificationsAsync: async () => this.alerts.clear(),
      dismissAllNotificationsAsync: async () => undefined,
    };
  }
}
