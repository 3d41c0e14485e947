// npm runs this after an install and before packing, so a git install has what is built too.
import { loadTables } from '../server/places/gazetteer/snapshot.js';
import { ensureBrowserBuild } from './browserBuild.js';

loadTables();
ensureBrowserBuild();
