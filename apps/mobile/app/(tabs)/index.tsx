export { AlarmsScreen as default } from '@/features/alarms/screen/AlarmsScreen';
