import { useAnswering } from '../../hooks/search/useAnswering';
import { useAwaitedStreets } from '../../hooks/search/useAwaitedStreets';

/** Keeps the saved addresses' pins and figures current, whichever screen is open. */
export function AddressUpkeep({ children }) {
  useAwaitedStreets();
  useAnswering();
  return children;
}
