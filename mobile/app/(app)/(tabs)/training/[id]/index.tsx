export { CourseScreen as default } from '@/components/training/CourseScreen';
