/** In a new tab: expo-linking would leave the app, and lose what is on screen. */
export const openLink = async (url) => void window.open(url, '_blank', 'noopener,noreferrer');
