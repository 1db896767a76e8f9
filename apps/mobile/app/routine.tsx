export { RoutineEditorScreen as default } from '@/features/routines/screen/RoutineEditorScreen';
