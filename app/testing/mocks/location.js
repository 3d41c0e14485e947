/** Tests set `device.position` to `{ latitude, longitude }`; without one, permission is denied. */
export const device = { position: null };

const permission = async () =>
  device.position ? { granted: true, status: 'granted' } : { granted: false, status: 'denied' };

export const Accuracy = { Balanced: 3, Highest: 5 };
export const getForegroundPermissionsAsync = permission;
export const requestForegroundPermissionsAsync = permission;
export const getCurrentPositionAsync = async () => ({
  coords: { accuracy: 5, ...device.position },
});
