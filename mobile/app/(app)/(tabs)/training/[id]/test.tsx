export { TestScreen as default } from '@/components/training/TestScreen';
