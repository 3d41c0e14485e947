import { useToast } from '../../context/ToastContext';
import { shareText } from '../../services/shareText';

/** Returns `share(text)`, which says so when it could only copy, or could not. */
export function useShareText() {
  const showToast = useToast();
  return (text) =>
    shareText(text).then(
      (how) => how === 'copied' && showToast({ message: 'Copied. Paste it into a message.' }),
      () => showToast({ message: "Couldn't share the text. Try again." }),
    );
}
