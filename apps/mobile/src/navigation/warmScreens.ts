// The router would load each of these inside the first tap that opens it.
import '@/features/alarms/screen/AlarmDetailScreen';
import '@/features/get-ready/screen/GetReadyScreen';
import '@/features/new-alarm/screen/ArrivalScreen';
import '@/features/new-alarm/screen/DestinationScreen';
import '@/features/new-alarm/screen/ReviewScreen';
import '@/features/routines/screen/RoutineEditorScreen';
import '@/features/routines/screen/RoutinesScreen';
