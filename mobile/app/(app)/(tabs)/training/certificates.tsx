export { CertificatesScreen as default } from '@/components/training/CertificatesScreen';
