export { ReportTypeScreen as default } from '@/components/reports/ReportTypeScreen';
