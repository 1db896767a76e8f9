export { RoutinesScreen as default } from '@/features/routines/screen/RoutinesScreen';
