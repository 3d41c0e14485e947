import { explain } from '../errors.js';

/** The reports, then radar's estimates. A source that fails does not keep the other from its turn. */
export async function sync({ archive, mesh }, { force }) {
  const failures = [];
  const keep = (error) => failures.push(error);
  await archive.sync({ force }).catch(keep);
  await mesh.sync().catch(keep);
  if (failures.length) throw new AggregateError(failures, failures.map(explain).join('\n'));
}
