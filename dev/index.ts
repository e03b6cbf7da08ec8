import { registerRootComponent } from 'expo';
import { AccessibilityInfo } from 'react-native';

import { createApp } from '@/app/app';
import { createServices } from '@/services';

import { mountPanel } from './panel/mount';
import { chooseDevPorts } from './settings';
import './stand-ins/controls.css';
import { installFontScale } from './stand-ins/font-scale';
import { installKeyboardHandling } from './stand-ins/keyboard';
import { installMoveLayoutEvents } from './stand-ins/layout-events';
import { suppressClickAfterSwipe } from './stand-ins/mouse';
import './stand-ins/stack-screens.css';
import TimePicker from './stand-ins/time-picker';
import { createWorkbench } from './workbench';

const ports = chooseDevPorts();
const services = createServices(ports);
const workbench = createWorkbench(services, ports);

installFontScale();
installKeyboardHandling();
installMoveLayoutEvents();
suppressClickAfterSwipe();
// A browser cannot detect a screen reader, and react-native-web always reports one.
AccessibilityInfo.isScreenReaderEnabled = () => Promise.resolve(false);
// Shadows the setter, with which React Navigation would title the tab with a route name.
Object.defineProperty(document, 'title', { value: document.title, writable: true });
registerRootComponent(createApp({ services, TimePicker }));
mountPanel(workbench);
// For the browser's console and the browser tests.
Object.assign(window, { dev: workbench });
