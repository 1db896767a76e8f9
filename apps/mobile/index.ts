// Ahead of the router, since a background launch mounts no screen.
import '@/services/backgroundTask';
import 'expo-router/entry';
