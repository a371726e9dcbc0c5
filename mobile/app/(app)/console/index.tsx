export { ConsoleMenu as default } from '@/components/console/ConsoleMenu';
