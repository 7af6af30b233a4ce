import { join } from 'node:path';

export const ROOT_DIR = join(import.meta.dirname, '..', '..');
export const MOBILE_DIR = join(ROOT_DIR, 'mobile');
export const BUILT_SERVER = join(ROOT_DIR, 'dist', 'server.js');
export const BUILT_WEB_DIR = join(ROOT_DIR, 'dist', 'web');
