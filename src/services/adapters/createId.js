// Defines `crypto.getRandomValues`, which uuid calls and Hermes lacks.
import 'react-native-get-random-values';
import { v4 as createUuidV4 } from 'uuid';

/** Returns a random (version 4) UUID. */
export const createId = () => createUuidV4();
