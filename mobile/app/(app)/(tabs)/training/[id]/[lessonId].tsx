export { LessonScreen as default } from '@/components/training/LessonScreen';
