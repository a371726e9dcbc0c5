// A worker process. The build makes this `dist/worker.js`.
import { constants, getPriority, setPriority } from 'node:os';
import workerpool from 'workerpool';
import { redrawImage } from './platform/images';
import { preparePhoto } from './records/portraits';
import { renderPdf } from './reports/print/pdf';

const JOBS = [renderPdf, redrawImage, preparePhoto];

setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
workerpool.worker(Object.fromEntries(JOBS.map((job) => [job.name, job])));
