/** A phone runs the app once, so nothing else writes its records. */
export function onWrittenElsewhere() {}
