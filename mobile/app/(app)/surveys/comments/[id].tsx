export { CommentsScreen as default } from '@/components/surveys/CommentsScreen';
