import type { Database } from '../db/database';
import type { AppLifecycle } from '../platform/appLifecycle';
import type { Clock } from '../platform/clock';
import type { DeviceAuthentication } from '../platform/deviceAuthentication';
import type { FileSharing } from '../platform/fileSharing';
import type { Haptics } from '../platform/haptics';
import type { ImageCache } from '../platform/imageCache';
import type { ImagePicker } from '../platform/imagePicker';
import type { LocationProvider } from '../platform/location';
import type { Network } from '../platform/network';
import type { Notifications } from '../platform/notifications';
import type { PhotoStorage } from '../platform/photoStorage';
import type { RecorderTransport } from '../platform/recorderTransport';
import type { SecureStorage } from '../platform/secureStorage';
import type { SocketFactory } from '../platform/socket';
import type { TextToSpeech } from '../platform/textToSpeech';
import type { WakeLock } from '../platform/wakeLock';
import type { Entitlements, EntitlementsDependencies } from '../sync/entitlements';
import type { Push, PushDependencies } from '../sync/push';

/** The external dependencies. An entry point passes real adapters or fakes. */
export interface Services {
  apiUrl: string;
  appVersion: string;
  appLifecycle: AppLifecycle;
  clock: Clock;
  database: Database;
  deviceAuthentication: DeviceAuthentication;
  fileSharing: FileSharing;
  haptics: Haptics;
  imageCache: ImageCache;
  imagePicker: ImagePicker;
  location: LocationProvider;
  network: Network;
  notifications: Notifications;
  photoStorage: PhotoStorage;
  recorderTransport: RecorderTransport;
  secureStorage: SecureStorage;
  sockets: SocketFactory;
  textToSpeech: TextToSpeech;
  wakeLock: WakeLock;
  createEntitlements(dependencies: EntitlementsDependencies): Entitlements;
  createPush(dependencies: PushDependencies): Push;
  /** Returns a lowercase UUID. */
  generateId(): string;
  logError(error: unknown): void;
}
