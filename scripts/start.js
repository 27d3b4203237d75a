import { installIfStale } from './install.js';
import { buildWebIfStale } from './webBuild.js';

installIfStale();
buildWebIfStale();
await import('../server/main.js');
