export { SurveysScreen as default } from '@/components/surveys/SurveysScreen';
