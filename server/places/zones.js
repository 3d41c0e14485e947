import lookUpZone from '@photostructure/tz-lookup';

export const zoneAt = ({ lat, lon }) => lookUpZone(lat, lon);
