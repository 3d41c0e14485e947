// npm runs this after an install and before packing, so a git install has the browser app too.
import { ensureBrowserBuild } from './browserBuild.js';

ensureBrowserBuild();
