export { UnsentNotice as QueuedNotice } from './UnsentNotice';
