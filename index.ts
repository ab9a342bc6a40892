import 'expo-router/entry';
import './tasks/register';
