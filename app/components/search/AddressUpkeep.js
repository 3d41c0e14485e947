import { useAnswering } from '../../hooks/search/useAnswering';

/** Keeps the saved addresses' pins and figures current, whichever screen is open. */
export function AddressUpkeep({ children }) {
  useAnswering();
  return children;
}
