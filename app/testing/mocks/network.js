import { createSignal } from '../../services/signal';

/** `networkChanges.emit({ isConnected })` is the phone gaining or losing its signal. */
export const networkChanges = createSignal();

export const addNetworkStateListener = (listener) => ({
  remove: networkChanges.subscribe(listener),
});
