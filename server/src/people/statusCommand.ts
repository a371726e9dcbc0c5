export { addPeopleCommands as addStatusCommand } from './commands';
