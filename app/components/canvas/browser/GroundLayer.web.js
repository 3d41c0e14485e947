import leaflet from 'leaflet';
import outlines from '../../../assets/outlines.json';

/** From the steps that scripts/drawOutlines.js wrote, to pixels at its zoom and their box. */
function lineOf(steps) {
  const pixels = Int32Array.from(steps);
  let [left, top, right, bottom] = [steps[0], steps[1], steps[0], steps[1]];
  for (let at = 2; at < pixels.length; at += 2) {
    const x = (pixels[at] += pixels[at - 2]);
    const y = (pixels[at + 1] += pixels[at - 1]);
    left = Math.min(left, x);
    right = Math.max(right, x);
    top = Math.min(top, y);
    bottom = Math.max(bottom, y);
  }
  return { pixels, left, top, right, bottom };
}

const SHAPES = [
  { name: 'land', width: 1, isFilled: true },
  { name: 'county', width: 0.75 },
  { name: 'state', width: 1 },
].map((shape) => ({ ...shape, lines: outlines[shape.name].map(lineOf) }));

function trace(context, lines, { scale, origin, bounds }) {
  const [min, max] = [bounds.min, bounds.max].map((corner) => corner.add(origin).divideBy(scale));
  context.beginPath();
  for (const { pixels, left, top, right, bottom } of lines) {
    if (right < min.x || left > max.x || bottom < min.y || top > max.y) continue;
    context.moveTo(pixels[0] * scale - origin.x, pixels[1] * scale - origin.y);
    for (let at = 2; at < pixels.length; at += 2) {
      context.lineTo(pixels[at] * scale - origin.x, pixels[at + 1] * scale - origin.y);
    }
  }
}

/**
 * Land and borders, on the canvas that Leaflet sizes and moves for its own shapes. As such shapes,
 * all their points would be projected anew at each zoom, in view or not.
 */
export const GroundLayer = leaflet.Canvas.extend({
  setColors(colors) {
    if (colors === this.options.colors) return;
    this.options.colors = colors;
    this._redraw();
  },

  _draw() {
    const { _ctx: context, _map: map, _bounds: bounds } = this;
    const scale = map.getZoomScale(map.getZoom(), outlines.zoom);
    for (const { name, width, isFilled, lines } of SHAPES) {
      const color = this.options.colors[name];
      trace(context, lines, { scale, origin: map.getPixelOrigin(), bounds });
      Object.assign(context, { fillStyle: color, strokeStyle: color, lineWidth: width });
      context.lineJoin = 'round';
      if (isFilled) context.fill('evenodd');
      context.stroke();
    }
  },
});
