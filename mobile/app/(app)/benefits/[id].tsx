export { OfferScreen as default } from '@/components/benefits/OfferScreen';
