/** How many days ahead each kind of outlook is issued. */
export const OUTLOOK_DAYS = { severe: 3, hail: 2 };

/** Outside every hail contour the chance is under this percent, which is not the same as none. */
export const LOWEST_HAIL_CONTOUR = 5;

export const HAIL_RISK_RADIUS_MI = 25;
