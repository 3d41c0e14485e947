/** A page cannot open the browser's settings, so screens say in words where they are. */
export const openSystemSettings = null;
