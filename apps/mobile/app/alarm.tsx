export { AlarmDetailScreen as default } from '@/features/alarms/screen/AlarmDetailScreen';
