// A worker process. The build makes this `dist/worker.js`.
import workerpool from 'workerpool';
import { redrawImage } from './platform/images';
import { yieldCores } from './platform/priority';
import { preparePhoto } from './records/portraits';
import { renderPdf } from './reports/print/pdf';

const JOBS = [renderPdf, redrawImage, preparePhoto];

yieldCores();
workerpool.worker(Object.fromEntries(JOBS.map((job) => [job.name, job])));
