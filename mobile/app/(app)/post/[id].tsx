// A post opened from Home. It lies over the tabs, so that every way back leads to Home.
export { PostScreen as default } from '@/components/pulse/PostScreen';
