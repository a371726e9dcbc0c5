export { ProposalsScreen as default } from '@/components/people/ProposalsScreen';
