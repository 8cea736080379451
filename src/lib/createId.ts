import uuid from 'react-native-uuid';

/** Returns a version 4 UUID. The library needs no `crypto`, which Hermes lacks. */
export function createId(): string {
  return uuid.v4();
}
