import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { useStore } from 'zustand';

import AppProvider from '@/components/ui/app-provider';
import { DAY_MS, SECOND_MS } from '@/constants/time';
import TimePicker from '@/dev/stand-ins/time-picker';
import { getWidgetId } from '@/dev/stand-ins/widget-host';
import type { Workbench } from '@/dev/workbench';
import { WIDGET_NAMES, type WidgetName } from '@/domain/widgets/feed';
import { applyWidgetCheckIn } from '@/services/widgets/check-in';
import ConfigurationScreen from '@/widgets/android/configuration-screen';

import './gallery.css';
import { LiveActivityPreview } from './ios-preview';
import WidgetGroup from './widget-group';

interface Props extends Workbench {
  readonly onClose: () => void;
}

export default function Gallery({ services, ports, onClose }: Props) {
  const publishedWidgets = useStore(ports.widgetHost.store);
  const { activity } = useStore(ports.widgetHost.activityStore);
  const [now, setNow] = useState(services.time.now);
  const [dayOffset, setDayOffset] = useState(0);
  const [isDark, setIsDark] = useState(false);
  const [configuredName, setConfiguredName] = useState<WidgetName | null>(null);

  useEffect(() => {
    const timer = setInterval(() => setNow(services.time.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, [services]);

  if (configuredName) {
    return createPortal(
      <div id="widget-configuration">
        <AppProvider dependencies={{ services, TimePicker }}>
          <ConfigurationScreen
            name={configuredName}
            widgetId={getWidgetId(configuredName)}
            onFinish={() => setConfiguredName(null)}
          />
        </AppProvider>
      </div>,
      document.body,
    );
  }

  return createPortal(
    <div id="widget-gallery">
      <header>
        <button onClick={onClose}>Close the gallery</button>
        <label>
          <input type="checkbox" checked={isDark} onChange={() => setIsDark(!isDark)} /> Dark
          widgets
        </label>
        <label>
          Days with the app closed{' '}
          <input
            type="number"
            min={0}
            value={dayOffset}
            onChange={({ target }) => setDayOffset(Number(target.value))}
          />
        </label>
      </header>
      {activity && (
        <section>
          <h2>Live Activity on iOS</h2>
          <figure aria-label="Live Activity" className="ios live-activity" style={{ width: 338 }}>
            <LiveActivityPreview activity={activity} now={now + dayOffset * DAY_MS} />
          </figure>
        </section>
      )}
      {WIDGET_NAMES.map((name) => {
        const widget = publishedWidgets[name];
        if (!widget) return null;
        return (
          <WidgetGroup
            key={name}
            {...widget}
            now={now + dayOffset * DAY_MS}
            scheme={isDark ? 'dark' : 'light'}
            onCheckIn={(request) => applyWidgetCheckIn(services, request)}
            onConfigure={() => setConfiguredName(name)}
          />
        );
      })}
    </div>,
    document.body,
  );
}
