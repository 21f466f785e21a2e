export type { Session as Transaction } from './Session';
