export { ReviewScreen as default } from '@/features/new-alarm/screen/ReviewScreen';
