import type { Settings } from '../settings';
import { bucketStore } from './bucket-store';
import { type PhotoStore, folderStore } from './store';

export function photoStoreOf(settings: Settings): PhotoStore {
  return settings.S3_URL ? bucketStore(settings.S3_URL, settings) : folderStore(settings.DATA_DIR);
}
