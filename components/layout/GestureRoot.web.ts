// A browser's gestures need no root.
export { View as GestureRoot } from 'react-native';
