export { FeedScreen as default } from '@/components/pulse/FeedScreen';
