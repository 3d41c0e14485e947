import { createContext, use, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { storageFaults } from '../services/records';

const SHOWN_MS = 7000;

const ShowToastContext = createContext(null);
const ShownToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);

  useEffect(() => storageFaults.subscribe((message) => setToast({ message })), []);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(setToast, SHOWN_MS, null);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <ShownToastContext value={toast}>{children}</ShownToastContext>
    </ShowToastContext>
  );
}

/** Returns `showToast({ message, mostLines?, action?: { title, onPress } })`; null hides the one shown. */
export const useToast = () => use(ShowToastContext);

export const useShownToast = () => use(ShownToastContext);
