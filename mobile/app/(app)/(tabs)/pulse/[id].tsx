export { PostScreen as default } from '@/components/pulse/PostScreen';
