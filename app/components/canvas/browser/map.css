.map-marker {
  border-radius: 50%;
}

.map-marker > div {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  height: 100%;
  user-select: none;
  -webkit-touch-callout: none;
}

.map-marker > div * {
  pointer-events: none !important;
}

.map-marker:active > div {
  opacity: 0.6;
}

.leaflet-control-scale .leaflet-control-scale-line {
  border: solid;
  border-width: 0 0 1.5px;
  padding: 0 0 2px;
  color: inherit;
  background: none;
  text-shadow: none;
}
