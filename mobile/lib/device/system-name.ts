import { Platform } from 'react-native';

export function systemName(): string {
  return `${Platform.OS} ${Platform.Version}`;
}
