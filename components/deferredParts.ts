// Everything that needs Reanimated or gestures, in one chunk that the first quote does not wait for.
export { ToastHost } from './layout/ToastHost';
export { favoriteRow } from './quotes/FavoriteRow';
export { ShareSheet } from './sheets/ShareSheet';
export { StylePicker } from './sheets/StylePicker';
