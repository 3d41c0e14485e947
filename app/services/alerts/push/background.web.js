/** A closed page runs nothing. */
export const setBackgroundFetch = async () => {};
