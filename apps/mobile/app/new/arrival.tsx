export { ArrivalScreen as default } from '@/features/new-alarm/screen/ArrivalScreen';
