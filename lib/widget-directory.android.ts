export { cacheDirectory as WIDGET_DIRECTORY } from 'expo-file-system/legacy';
