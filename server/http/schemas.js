import { COVERAGE_BOX } from '../../core/geo.js';

/** An object schema in which every property is required but those named. */
export const object = (properties, optional = []) => ({
  type: 'object',
  properties,
  required: Object.keys(properties).filter((name) => !optional.includes(name)),
});

export const listOf = (items) => ({ type: 'array', items });
export const nullable = (schema) => ({ ...schema, nullable: true });

export const text = { type: 'string' };
export const number = { type: 'number' };
export const integer = { type: 'integer' };
export const boolean = { type: 'boolean' };

export const latitude = { ...number, minimum: -90, maximum: 90 };
export const longitude = { ...number, minimum: -180, maximum: 180 };

export const pointQuery = {
  lat: { type: 'number', minimum: COVERAGE_BOX.south, maximum: COVERAGE_BOX.north },
  lon: { type: 'number', minimum: COVERAGE_BOX.west, maximum: COVERAGE_BOX.east },
};
