/** The product's mark as SVG text: three rings around a place, and hailstones among them. */
export function markSvg({ ink, stone, ground = 'none', margin = 0 }) {
  const half = 420 + margin;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-half} ${-half} ${2 * half} ${2 * half}">
    <rect x="${-half}" y="${-half}" width="${2 * half}" height="${2 * half}" fill="${ground}"/>
    <g fill="none" stroke="${ink}" stroke-width="30">
      <circle r="380" opacity="0.35"/><circle r="255" opacity="0.65"/><circle r="130"/>
    </g>
    <circle r="48" fill="${ink}"/>
    <g fill="${stone}">
      <circle cx="180" cy="-180" r="78"/><circle cx="-329" cy="190" r="52"/><circle cx="130" cy="357" r="38"/>
    </g>
  </svg>`;
}
