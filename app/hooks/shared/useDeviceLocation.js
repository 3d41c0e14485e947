import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { isInCoverageBox } from '../../../core/geo.js';
import { COVERAGE_NOTE } from '../../../core/notices.js';
import { useToast } from '../../context/ToastContext';
import { findDevice } from '../../services/location';
import { openSystemSettings } from '../../services/systemSettings';

const queryKey = ['device-location'];

export const NO_DATA_HERE = `We have no data for where you are. ${COVERAGE_NOTE}`;

const DENIED = openSystemSettings
  ? {
      message: 'Location is off for this app, so it cannot find you. Allow it in Settings.',
      action: { title: 'Settings', onPress: openSystemSettings },
    }
  : { message: "Location is blocked for this site. Allow it in the browser's site settings." };

function troubleWith({ status, position }) {
  if (status === 'denied') return DENIED;
  if (!position) return { message: "Couldn't find your location. Try again in the open." };
  if (!isInCoverageBox(position)) return { message: NO_DATA_HERE };
  return null;
}

/**
 * `position` is known only if the user has allowed it, and is inside coverage. `locate` asks for
 * a fresh one and resolves to it, or tells the user why not and resolves to null.
 */
export function useDeviceLocation() {
  const queryClient = useQueryClient();
  const showToast = useToast();
  const [isLocating, setLocating] = useState(false);
  const { data, isPending } = useQuery({ queryKey, queryFn: () => findDevice({ ask: false }) });

  async function locate({ quietly = false } = {}) {
    setLocating(true);
    const found = await findDevice({ ask: true });
    setLocating(false);
    queryClient.setQueryData(queryKey, found);
    const trouble = troubleWith(found);
    if (trouble && !quietly) showToast(trouble);
    return trouble ? null : found.position;
  }

  const position = data && !troubleWith(data) ? data.position : null;
  return { position, isPending, isLocating, locate };
}
