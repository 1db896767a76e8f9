export { DestinationScreen as default } from '@/features/new-alarm/screen/DestinationScreen';
