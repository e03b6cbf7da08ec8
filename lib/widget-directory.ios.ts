export { widgetsDirectory as WIDGET_DIRECTORY } from 'expo-widgets';
