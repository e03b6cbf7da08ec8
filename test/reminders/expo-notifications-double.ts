// Models the behaviour of expo-notifications 57 that the adapter depends on.
import { Platform } from 'react-native';

export const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';
export const AndroidImportance = { HIGH: 6 };
export const AndroidNotificationPriority = { HIGH: 'high' };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

function createState() {
  return {
    permission: { status: 'granted', granted: true },
    scheduled: new Map(),
    presented: new Map(),
    channels: new Map(),
    categories: new Map(),
    handler: null,
    lastResponse: null,
    deliveryListeners: new Set(),
    responseListeners: new Set(),
  };
}

export const nativeState = createState();

export function resetNativeState() {
  Object.assign(nativeState, createState());
}

export function simulateDelivery(identifier) {
  const request = nativeState.scheduled.get(identifier);
  const notification = { request: serializeRequest(request), date: request.trigger.date };
  nativeState.scheduled.delete(identifier);
  nativeState.presented.set(identifier, notification);
  nativeState.deliveryListeners.forEach((listener) => listener(notification));
  return notification;
}

export function simulateResponse(notification, actionIdentifier = DEFAULT_ACTION_IDENTIFIER) {
  const response = { notification, actionIdentifier };
  nativeState.lastResponse = response;
  nativeState.responseListeners.forEach((listener) => listener(response));
}

function serializeRequest({ identifier, content, trigger }) {
  return {
    identifier,
    content: { ...content, sound: content.sound === true ? 'default' : 'custom' },
    trigger:
      Platform.OS === 'ios'
        ? { type: 'timeInterval', seconds: (trigger.date - Date.now()) / 1000, repeats: false }
        : { type: 'date', value: trigger.date, channelId: trigger.channelId },
  };
}

function addListener(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export async function scheduleNotificationAsync(request) {
  const isIos = Platform.OS === 'ios';
  const date = isIos ? Math.trunc(request.trigger.date / 1000) * 1000 : request.trigger.date;
  if (date > Date.now()) {
    nativeState.scheduled.set(request.identifier, {
      ...request,
      trigger: { ...request.trigger, date },
    });
  } else if (isIos) {
    throw new Error('time interval must be greater than 0');
  }
  return request.identifier;
}

export async function setNotificationChannelAsync(id, channel) {
  // Android keeps every setting of an existing channel except its name.
  nativeState.channels.set(id, {
    ...(nativeState.channels.get(id) ?? channel),
    name: channel.name,
  });
}

export async function requestPermissionsAsync() {
  if (nativeState.permission.status === 'undetermined')
    nativeState.permission = { status: 'granted', granted: true };
  return nativeState.permission;
}

export const getPermissionsAsync = async () => nativeState.permission;
export const setNotificationCategoryAsync = async (id, actions) =>
  void nativeState.categories.set(id, actions);
export const cancelScheduledNotificationAsync = async (id) => void nativeState.scheduled.delete(id);
export const cancelAllScheduledNotificationsAsync = async () => nativeState.scheduled.clear();
export const getAllScheduledNotificationsAsync = async () =>
  [...nativeState.scheduled.values()].map(serializeRequest);
export const getPresentedNotificationsAsync = async () => [...nativeState.presented.values()];
export const dismissNotificationAsync = async (id) => void nativeState.presented.delete(id);
export const setNotificationHandler = (handler) => void (nativeState.handler = handler);
export const getLastNotificationResponse = () => nativeState.lastResponse;
export const clearLastNotificationResponse = () => void (nativeState.lastResponse = null);
export const addNotificationReceivedListener = (listener) =>
  addListener(nativeState.deliveryListeners, listener);
export const addNotificationResponseReceivedListener = (listener) =>
  addListener(nativeState.responseListeners, listener);
