export const TYPE_NAMES = { hail: 'Hail', wind: 'Wind', tornado: 'Tornado' };

export const REPORT_TYPES = Object.keys(TYPE_NAMES);
