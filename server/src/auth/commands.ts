export { addRestoreCommand as addSignInCommands } from '../restore/command';
