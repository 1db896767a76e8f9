import { agenda } from './agenda';
import { defineBackgroundRefresh } from './backgroundRefresh';

defineBackgroundRefresh(agenda.refresh);
