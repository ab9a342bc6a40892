import { registerBackgroundRefresh } from './backgroundRefresh';

registerBackgroundRefresh();
