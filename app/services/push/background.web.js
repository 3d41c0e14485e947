/** A closed page runs nothing. */
export const fetchInBackground = async () => {};
