// The later script that holds the map. Nothing in it runs until the map is drawn.
export { LeafletMap } from './LeafletMap';
