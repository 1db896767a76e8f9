export { ScreenTabs as default } from '@/navigation/navigators';
