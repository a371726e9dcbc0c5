export { CatalogueScreen as default } from '@/components/training/CatalogueScreen';
