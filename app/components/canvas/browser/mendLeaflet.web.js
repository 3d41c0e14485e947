// Leaflet 1.9 leaves two callbacks waiting when a map is removed, and each then throws.
import leaflet from 'leaflet';

const { _redraw: redraw } = leaflet.Canvas.prototype;

leaflet.Canvas.include({
  // Drawing at once makes it forget the frame that it had asked for, so it cannot cancel it later.
  _redraw() {
    leaflet.Util.cancelAnimFrame(this._redrawRequest);
    redraw.call(this);
  },
});

// The timer that ends an animated zoom does nothing once this is off.
leaflet.Map.addInitHook('on', 'unload', ({ target }) => (target._animatingZoom = false));
