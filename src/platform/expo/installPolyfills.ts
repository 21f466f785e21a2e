import { getRandomValues } from 'expo-crypto';

// Hermes has no `crypto`, and uuid needs this function.
Object.assign(globalThis, { crypto: { getRandomValues } });
