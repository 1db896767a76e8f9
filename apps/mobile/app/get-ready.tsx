export { GetReadyScreen as default } from '@/features/get-ready/screen/GetReadyScreen';
