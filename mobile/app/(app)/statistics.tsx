export { StatisticsScreen as default } from '@/components/home/StatisticsScreen';
