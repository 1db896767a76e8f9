export { FavoritesScreen as default } from '@/features/favorites/screen/FavoritesScreen';
