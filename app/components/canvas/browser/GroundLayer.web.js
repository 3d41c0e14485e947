import leaflet from 'leaflet';
import { pixelsOfLine } from '../../../../core/mercator.js';
import { STATES } from '../../../../core/states.js';
import countyLines from '../../../assets/countyLines.json';
import { outlineOf, stateBorders } from '../../../services/map/stateShapes';

const projected = (line) => Int32Array.from(pixelsOfLine(line, countyLines.zoom));

/** From the steps that scripts/drawOutlines.js wrote, to pixels at its zoom. */
function summed(steps) {
  const pixels = Int32Array.from(steps);
  for (let at = 2; at < pixels.length; at += 1) pixels[at] += pixels[at - 2];
  return pixels;
}

function withBox(pixels) {
  let [left, top, right, bottom] = [pixels[0], pixels[1], pixels[0], pixels[1]];
  for (let at = 2; at < pixels.length; at += 2) {
    left = Math.min(left, pixels[at]);
    right = Math.max(right, pixels[at]);
    top = Math.min(top, pixels[at + 1]);
    bottom = Math.max(bottom, pixels[at + 1]);
  }
  return { pixels, left, top, right, bottom };
}

const land = outlineOf(STATES.map(({ code }) => code)).flat();
const SHAPES = [
  { name: 'land', width: 1, isFilled: true, lines: land.map(projected).map(withBox) },
  { name: 'county', width: 0.75, lines: countyLines.lines.map(summed).map(withBox) },
  { name: 'state', width: 1, lines: stateBorders().map(projected).map(withBox) },
];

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
    const scale = map.getZoomScale(map.getZoom(), countyLines.zoom);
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
