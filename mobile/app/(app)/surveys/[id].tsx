export { SurveyScreen as default } from '@/components/surveys/SurveyScreen';
