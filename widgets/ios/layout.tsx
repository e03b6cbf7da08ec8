import type * as Views from '@expo/ui/swift-ui';
import type * as Modifiers from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { WidgetContent, WidgetItem } from '@/domain/widgets/feed';

// The extension's runtime defines these as globals. Importing them would load @expo/ui in the app.
declare const {
  AccessoryWidgetBackground,
  HStack,
  Image,
  Link,
  ProgressView,
  Rectangle,
  Spacer,
  Text,
  VStack,
  ZStack,
}: typeof Views;
declare const {
  accessibilityHidden,
  accessibilityLabel,
  containerBackground,
  environment,
  font,
  foregroundStyle,
  frame,
  kerning,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  progressViewStyle,
  tint,
  widgetURL,
}: typeof Modifiers;

type Modifier = ReturnType<typeof font>;
type FontWeight = 'regular' | 'semibold' | 'bold';

/**
 * Babel compiles this function to a string that the widget extension evaluates in isolation. It can
 * reference only its parameters and @expo/ui, so its helpers are nested, and it must avoid syntax
 * that compiles to a Babel helper, such as spread. expo-widgets applies the modifiers of a Text
 * twice, so padding belongs on a stack.
 */
export function renderIosWidget(
  props: { readonly content?: WidgetContent },
  context: WidgetEnvironment<{ titleQuery?: string } | undefined>,
) {
  'widget';
  // WidgetKit renders its placeholder without props.
  if (!props.content) return <Spacer modifiers={[containerBackground('clear', 'widget')]} />;

  const content = props.content;
  const { items, labels } = content;
  const family = context.widgetFamily;
  const palette = content.palettes[context.colorScheme === 'dark' ? 'dark' : 'light'];
  const fillSpace = frame({ maxWidth: Infinity, maxHeight: Infinity });
  const captionStyle = styleText(11, 'semibold', palette.muted).concat(
    kerning(0.8),
    minimumScaleFactor(0.7),
  );

  function styleText(size: number, weight: FontWeight, color: string, maxLines = 1) {
    return [font({ size, weight }), monospacedDigit(), foregroundStyle(color), lineLimit(maxLines)];
  }

  function getItemUrl(item: WidgetItem) {
    return content.itemUrlPrefixes[item.kind] + item.id;
  }

  function findSelectedItem() {
    const normalizeText = (text: string) => text.normalize('NFKC').trim().toLowerCase();
    const query = normalizeText(context.configuration?.titleQuery ?? '');
    const matches = items.filter((item) => normalizeText(item.title).includes(query));
    return matches.find((item) => normalizeText(item.title) === query) ?? matches[0];
  }

  function renderRule(color: string, height: number) {
    return <Rectangle modifiers={[foregroundStyle(color), frame({ height })]} />;
  }

  function renderIcon(item: WidgetItem, size: number) {
    const symbols = { day: 'calendar', moment: 'hourglass', goal: 'circle' } as const;
    const label = item.isChecked ? accessibilityLabel(labels.checked) : accessibilityHidden();
    return (
      <Image
        systemName={item.isChecked ? 'checkmark.circle.fill' : symbols[item.kind]}
        size={size}
        color={item.isChecked ? palette.accent : palette.muted}
        modifiers={[frame({ width: size + 2 }), label]}
      />
    );
  }

  function renderTimer(item: WidgetItem, style: Modifier[]) {
    const target = new Date(item.targetISO);
    const locale = environment('locale', content.languageCode);
    const modifiers = style.concat(multilineTextAlignment('trailing'), locale);
    return item.timerStyle === 'clock' ? (
      <Text timerInterval={{ lower: context.date, upper: target }} modifiers={modifiers} />
    ) : (
      <Text date={target} dateStyle="relative" modifiers={modifiers} />
    );
  }

  function renderPage(url: string, body: ReactElement) {
    return (
      <HStack spacing={0} modifiers={[containerBackground(palette.page, 'widget'), widgetURL(url)]}>
        <Rectangle modifiers={[foregroundStyle(palette.accent), frame({ width: 5 })]} />
        <VStack modifiers={[fillSpace, padding({ vertical: 12, leading: 13, trailing: 16 })]}>
          {body}
        </VStack>
      </HStack>
    );
  }

  function renderMessage(symbol: 'plus.circle.fill' | 'magnifyingglass', message: string) {
    const style = styleText(14, 'semibold', palette.ink, 4).concat(minimumScaleFactor(0.8));
    return (
      <VStack spacing={8}>
        <Image systemName={symbol} size={26} color={palette.accent} />
        <Text modifiers={style.concat(multilineTextAlignment('center'))}>{message}</Text>
      </VStack>
    );
  }

  function renderSingleItem(item: WidgetItem) {
    const size = item.kind === 'moment' ? 28 : 46;
    const style = styleText(size, 'bold', palette.accent).concat(minimumScaleFactor(0.4));
    return (
      <VStack alignment="trailing" spacing={0} modifiers={[padding({ vertical: 2 })]}>
        <HStack alignment="top" spacing={0}>
          <Text modifiers={styleText(15, 'bold', palette.ink, 2)}>{item.title}</Text>
          <Spacer minLength={0} />
          {item.kind === 'goal' && renderIcon(item, 20)}
        </HStack>
        <Spacer minLength={0} />
        {item.timerStyle ? renderTimer(item, style) : <Text modifiers={style}>{item.figure}</Text>}
        <Text modifiers={captionStyle}>
          {(item.timerStyle ? item.valueText : item.caption).toUpperCase()}
        </Text>
      </VStack>
    );
  }

  function renderRow(item: WidgetItem) {
    const style = styleText(15, 'bold', palette.accent);
    // A timer takes all the width that it is offered.
    const timerFrame = frame({ width: item.timerStyle === 'clock' ? 80 : 120 });
    const timerModifiers = style.concat(minimumScaleFactor(0.7), timerFrame);
    const value = content.name === 'GoalsWidget' ? item.figure : item.valueText;
    return (
      <Link destination={getItemUrl(item)}>
        <HStack spacing={8} modifiers={[frame({ maxHeight: 48 })]}>
          {(item.kind === 'goal' || content.name === 'OverviewWidget') && renderIcon(item, 15)}
          <Text modifiers={styleText(15, 'regular', palette.ink)}>{item.title}</Text>
          <Spacer minLength={0} />
          {item.timerStyle ? (
            renderTimer(item, timerModifiers)
          ) : (
            <Text modifiers={style.concat(layoutPriority(1))}>{value}</Text>
          )}
        </HStack>
      </Link>
    );
  }

  function renderList(rowLimit: number) {
    const rows = items.slice(0, rowLimit);
    const hiddenCount = content.totalCount - rows.length;
    const alignTop = frame({ maxHeight: Infinity, alignment: 'top' });
    const progressStyle = [progressViewStyle('linear'), tint(palette.accent)];
    return (
      <VStack alignment="leading" spacing={0} modifiers={[alignTop]}>
        <HStack alignment="firstTextBaseline" modifiers={[padding({ bottom: 6 })]}>
          <Text modifiers={styleText(15, 'bold', palette.ink)}>{labels.title}</Text>
          <Spacer />
          <Text modifiers={captionStyle}>{content.subtitle.toUpperCase()}</Text>
        </HStack>
        {content.progress === undefined ? (
          renderRule(palette.accent, 2)
        ) : (
          <ProgressView value={content.progress} modifiers={progressStyle} />
        )}
        {rows.map((item, index) => [index > 0 && renderRule(palette.rule, 1), renderRow(item)])}
        {hiddenCount > 0 && (
          <Text modifiers={styleText(12, 'regular', palette.muted)}>
            {labels.more.replace('#', String(hiddenCount))}
          </Text>
        )}
      </VStack>
    );
  }

  function renderLockScreenText(text: string, size: number, weight: FontWeight, maxLines = 1) {
    const style = styleText(size, weight, 'primary', maxLines).concat(minimumScaleFactor(0.6));
    return <Text modifiers={style}>{text}</Text>;
  }

  function renderLockScreen(item: WidgetItem | undefined, message: string, url: string) {
    const modifiers = [containerBackground('clear', 'widget'), widgetURL(url)];
    if (family === 'accessoryInline') {
      // The system truncates the end of the line, so the count comes first.
      return (
        <Text modifiers={modifiers}>{item ? item.valueText + ' · ' + item.title : message}</Text>
      );
    }
    if (family === 'accessoryCircular') {
      return (
        <ZStack modifiers={modifiers}>
          <AccessoryWidgetBackground />
          <VStack spacing={0} modifiers={[padding({ horizontal: 8 })]}>
            {item && renderLockScreenText(item.figure, 22, 'bold')}
            {item && renderLockScreenText(item.caption, 10, 'semibold')}
            {!item && <Image systemName={items.length > 0 ? 'pin' : 'plus'} />}
          </VStack>
        </ZStack>
      );
    }
    const alignLeading = frame({ maxWidth: Infinity, alignment: 'leading' });
    return (
      <VStack alignment="leading" spacing={0} modifiers={[alignLeading].concat(modifiers)}>
        {renderLockScreenText(item ? item.title : message, 14, 'semibold', item ? 2 : 3)}
        {item && renderLockScreenText(item.valueText, 22, 'bold')}
      </VStack>
    );
  }

  const isEmpty = items.length === 0;
  const selectedItem = findSelectedItem();
  const message = isEmpty ? labels.empty : labels.noMatch;
  const messageUrl = isEmpty ? content.addUrl : content.listUrl;
  const url = selectedItem ? getItemUrl(selectedItem) : messageUrl;

  if (family.startsWith('accessory')) return renderLockScreen(selectedItem, message, url);
  if (isEmpty) return renderPage(url, renderMessage('plus.circle.fill', message));
  if (family === 'systemMedium') return renderPage(content.listUrl, renderList(3));
  if (family === 'systemLarge') return renderPage(content.listUrl, renderList(6));
  if (!selectedItem) return renderPage(url, renderMessage('magnifyingglass', message));
  return renderPage(url, renderSingleItem(selectedItem));
}
