export { Verifier as default } from '@/components/verify/Verifier';
