// A worker process. The build makes this `dist/worker.js`.
import { constants } from 'node:os';
import workerpool from 'workerpool';
import { redrawImage } from './platform/images';
import { yieldCores } from './platform/priority';
import { preparePhoto } from './records/portraits';
import { renderPdf } from './reports/print/pdf';

const JOBS = [renderPdf, redrawImage, preparePhoto];

// At the very lowest, a photo takes half a minute on a busy machine, and verdicts gain nothing.
yieldCores(constants.priority.PRIORITY_BELOW_NORMAL);
workerpool.worker(Object.fromEntries(JOBS.map((job) => [job.name, job])));
