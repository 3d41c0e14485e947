const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

function textOf(value) {
  if (Array.isArray(value)) return value.map(textOf).join('');
  if (value === null || value === undefined || value === false) return '';
  return value.markup ?? String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/** A template tag that escapes every value, except those that it made itself. */
export const markup = (parts, ...values) => ({
  markup: parts.map((part, index) => part + textOf(values[index])).join(''),
});

/** Outside text, cut so that no block can outgrow a page. */
export const clipped = (text, most) => (text.length > most ? `${text.slice(0, most - 1)}…` : text);
