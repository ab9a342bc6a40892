import './tasks/openEarly';
import 'expo-router/entry';
import './tasks/register';
