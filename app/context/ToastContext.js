import { createContext, use, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { storageFaults } from '../services/records';

const SHOWN_MS = 7000;

const ShowToastContext = createContext(null);
const ShownToastContext = createContext(null);
const SetRoomsContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const [rooms, setRooms] = useState([]);
  const room = rooms.find(({ isOnTop }) => isOnTop) ?? rooms.at(-1);

  useEffect(() => storageFaults.subscribe((message) => setToast({ message })), []);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(setToast, SHOWN_MS, null);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <SetRoomsContext value={setRooms}>
        <ShownToastContext value={toast && { ...toast, edges: room?.edges }}>
          {children}
        </ShownToastContext>
      </SetRoomsContext>
    </ShowToastContext>
  );
}

/** Returns `showToast({ message, mostLines?, action?: { title, onPress } })`; null hides the one shown. */
export const useToast = () => use(ShowToastContext);

export const useShownToast = () => use(ShownToastContext);

/**
 * While `isOffered`, the toast floats within these distances from the screen's edges, where the
 * caller has no control. It hangs from `top` or stands on `bottom`. A sheet's room `isOnTop`.
 */
export function useToastRoom(isOffered, { top, bottom, left, right, isOnTop }) {
  const setRooms = use(SetRoomsContext);
  useEffect(() => {
    if (!isOffered) return undefined;
    const room = { edges: { top, bottom, left, right }, isOnTop };
    setRooms((rooms) => [...rooms, room]);
    return () => setRooms((rooms) => rooms.filter((each) => each !== room));
  }, [setRooms, isOffered, top, bottom, left, right, isOnTop]);
}
