export { checkpointRoutes } from '../trust/routes';
