import { BuildingIcon, HashIcon, HouseIcon, MapPinIcon, RouteIcon } from '../../styles/icons';

export const KIND_ICONS = {
  address: HouseIcon,
  street: RouteIcon,
  zip: HashIcon,
  city: BuildingIcon,
  point: MapPinIcon,
};
