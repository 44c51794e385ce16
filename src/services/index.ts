import type { CameraViewComponent } from './camera';
import type { ImageService } from './images';
import type { LocationService } from './location';
import type { MapService } from './map';
import type { NotificationService } from './notifications';
import type { PermissionService } from './permissions';
import type { PhotoService } from './photos';
import type { OpenSocket } from './sockets';
import type { Database, FileStorage, KeyValueStorage } from './storage';
import type {
  BackgroundTaskService,
  ClipboardService,
  ConnectivityService,
  HapticsService,
  LinkingService,
  ShareService,
} from './system';

/** Every device capability the app uses. Each entry point passes its own implementation to `App`. */
export interface Services {
  /** Origin of the Framewalk server, without a trailing slash. */
  apiUrl: string;
  /** The installed release, such as "1.0.0 (1)". */
  appVersion: string;
  backgroundTask: BackgroundTaskService;
  CameraView: CameraViewComponent;
  clipboard: ClipboardService;
  connectivity: ConnectivityService;
  createUuid(): string;
  database: Database;
  files: FileStorage;
  haptics: HapticsService;
  images: ImageService;
  keyValueStorage: KeyValueStorage;
  linking: LinkingService;
  location: LocationService;
  map: MapService;
  notifications: NotificationService;
  openSocket: OpenSocket;
  permissions: PermissionService;
  photos: PhotoService;
  share: ShareService;
}
