import { useMemo } from 'react';
import { nameOf } from '../../../core/search/address.js';
import { keptOf, recentsOf } from '../../../core/search/addresses.js';
import { useToast } from '../../context/ToastContext';
import { useRecord } from '../../context/useRecord';
import { eraseSharedPdfs } from '../../services/pdf/pdf';
import { clearRecents, removeAddress, removeAllKept } from '../../services/search/addresses';
import { addressesRecord } from '../../services/search/addressesRecord';

/** `remove(address)` offers an undo. Every removal erases the shared PDFs, which may hold a claim. */
export function useAddresses() {
  const { value: addresses, isLoaded } = useRecord(addressesRecord);
  const showToast = useToast();

  async function remove(address) {
    eraseSharedPdfs();
    const { undo } = await removeAddress(address.id);
    showToast({
      message: `Removed ${nameOf(address).title}`,
      action: { title: 'Undo', onPress: undo },
    });
  }

  const forGood = (clear) => () => {
    showToast(null);
    eraseSharedPdfs();
    return clear();
  };

  return {
    addresses,
    kept: useMemo(() => keptOf(addresses), [addresses]),
    recents: recentsOf(addresses),
    isLoaded,
    remove,
    clearRecents: forGood(clearRecents),
    removeAllKept: forGood(removeAllKept),
  };
}
