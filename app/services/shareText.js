import { Share } from 'react-native';

/** @returns {Promise<'shared' | 'copied'>} */
export const shareText = (message) => Share.share({ message }).then(() => 'shared');
