export { OffersScreen as default } from '@/components/benefits/OffersScreen';
