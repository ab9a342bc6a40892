// It must wrap the screens: on Android, one that merely lay over them would swallow every touch.
export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';
