import type * as Views from '@expo/ui/swift-ui';
import type * as Modifiers from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { PendingTap, WidgetChoice, WidgetContent, WidgetItem } from '@/domain/widgets/feed';

// The extension's runtime defines these as globals. Importing them would load @expo/ui in the app.
declare const {
  AccessoryWidgetBackground,
  Button,
  Circle,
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
  aspectRatio,
  buttonStyle,
  clipped,
  clipShape,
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
  offset,
  opacity,
  padding,
  progressViewStyle,
  resizable,
  rotationEffect,
  tint,
  widgetAccentedRenderingMode,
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
  props: { readonly content?: WidgetContent; readonly taps?: readonly PendingTap[] },
  context: WidgetEnvironment<{ titleQuery?: string; choiceJson?: string } | undefined>,
) {
  'widget';
  // WidgetKit renders its placeholder without props.
  if (!props.content) return <Spacer modifiers={[containerBackground('clear', 'widget')]} />;

  const content = props.content;
  const { labels } = content;
  const taps = props.taps ?? [];
  const items = content.items.map(applyTaps);
  const family = context.widgetFamily;
  const scheme = context.colorScheme === 'dark' ? 'dark' : 'light';
  const palette = content.palettes[scheme];
  // A tinted home screen draws every opaque shape in one colour, which would hide what is over it.
  const isFullColor = (context.widgetRenderingMode ?? 'fullColor') === 'fullColor';
  const fillSpace = frame({ maxWidth: Infinity, maxHeight: Infinity });

  function styleText(size: number, weight: FontWeight, color: string, maxLines = 1) {
    return [font({ size, weight }), monospacedDigit(), foregroundStyle(color), lineLimit(maxLines)];
  }

  function styleCaption(color: string) {
    return styleText(11, 'semibold', color).concat(kerning(0.8), minimumScaleFactor(0.7));
  }

  function getItemUrl(item: WidgetItem) {
    return content.itemUrlPrefixes[item.kind] + item.id;
  }

  function getColor(item: WidgetItem) {
    return item.color?.[scheme] ?? palette.accent;
  }

  /** Shows the result of the taps that the app has yet to apply. */
  function applyTaps(item: WidgetItem): WidgetItem {
    const itemTaps = taps.filter((tap) => tap.goalId === item.id && tap.day === item.targetISO);
    const lastTap = itemTaps[itemTaps.length - 1];
    if (!lastTap) return item;
    if (!item.quantity) {
      if (lastTap.isChecked === item.isChecked) return item;
      // Only the app can compute the new streak.
      const valueText = lastTap.isChecked ? labels.checked : labels.checkIn;
      return Object.assign({}, item, { isChecked: lastTap.isChecked, valueText });
    }
    const quantity = {
      amount: item.quantity.amount + itemTaps.length,
      target: item.quantity.target,
    };
    const isChecked = quantity.amount >= quantity.target;
    return Object.assign({}, item, { quantity, isChecked, valueText: formatQuantity(quantity) });
  }

  function formatNumber(value: number) {
    return value.toLocaleString(content.languageCode);
  }

  function formatQuantity(quantity: NonNullable<WidgetItem['quantity']>) {
    return formatNumber(quantity.amount) + '/' + formatNumber(quantity.target);
  }

  function resolveChoiceState(choice: WidgetChoice) {
    const state = choice.states.filter(({ startsAt }) => startsAt <= context.date.getTime()).pop();
    if (!state || !choice.identity) return undefined;
    const item: WidgetItem = Object.assign({}, choice.identity, state.wording);
    if (item.kind === 'goal')
      return applyTaps(Object.assign({}, item, { targetISO: content.today ?? item.targetISO }));
    if (item.kind !== 'day' || item.todayStyle || !content.today) return item;
    const dayMs = 86400000;
    const figure = formatNumber(
      Math.abs(Date.parse(item.targetISO) - Date.parse(content.today)) / dayMs,
    );
    return Object.assign({}, item, {
      figure,
      valueText: item.valueText.replace(item.figure, figure),
    });
  }

  function findSelectedItem() {
    const choiceJson = context.configuration?.choiceJson;
    if (!choiceJson) return context.configuration?.titleQuery?.trim() ? undefined : items[0];
    const choice: WidgetChoice = JSON.parse(choiceJson);
    if (choice.isAutomatic) return items[0];
    return items.find((item) => item.id === choice.id) ?? resolveChoiceState(choice);
  }

  function renderRule(color: string, height: number) {
    return <Rectangle modifiers={[foregroundStyle(color), frame({ height })]} />;
  }

  function renderPhoto(uri: string, modifiers: Modifier[]) {
    const fill = [
      resizable(),
      widgetAccentedRenderingMode('desaturated'),
      aspectRatio({ contentMode: 'fill' }),
    ];
    return <Image uiImage={uri} modifiers={fill.concat(modifiers, accessibilityHidden())} />;
  }

  function renderThumbnail(item: WidgetItem) {
    const size = family === 'systemLarge' ? 34 : 24;
    const bounds = frame({ width: size, height: size });
    if (item.cover)
      return renderPhoto(item.cover.thumbnailUri, [bounds, clipShape('roundedRectangle', 6)]);
    return (
      <Image
        systemName={item.isChecked ? 'checkmark.circle.fill' : item.symbol}
        size={16}
        color={getColor(item)}
        modifiers={[bounds, accessibilityHidden()]}
      />
    );
  }

  function renderTimer(item: WidgetItem, style: Modifier[], edge: 'leading' | 'trailing') {
    const target = new Date(item.targetISO);
    const locale = environment('locale', content.languageCode);
    const modifiers = style.concat(multilineTextAlignment(edge), locale);
    return item.timerStyle === 'clock' ? (
      <Text timerInterval={{ lower: context.date, upper: target }} modifiers={modifiers} />
    ) : (
      <Text date={target} dateStyle="relative" modifiers={modifiers} />
    );
  }

  function renderPage(url: string, body: ReactElement) {
    return (
      <VStack
        modifiers={[
          fillSpace,
          padding({ vertical: 12, horizontal: 16 }),
          containerBackground(palette.page, 'widget'),
          widgetURL(url),
        ]}
      >
        {body}
      </VStack>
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

  function renderCover(uri: string) {
    // Without a minimum size, the frame would grow to the size of the filling image.
    const bounds = frame({ minWidth: 0, maxWidth: Infinity, minHeight: 0, maxHeight: Infinity });
    const scrim = foregroundStyle({
      type: 'linearGradient',
      colors: [content.scrim.from, content.scrim.to],
      startPoint: { x: 0.5, y: 0 },
      endPoint: { x: 0.5, y: 1 },
    });
    return (
      <ZStack>
        {renderPhoto(uri, [bounds, clipped()])}
        <Rectangle modifiers={[scrim]} />
      </ZStack>
    );
  }

  function renderConfetti(color: string) {
    const offsets = [
      { x: -26, y: -58 },
      { x: 2, y: -44 },
      { x: 24, y: -62 },
      { x: 38, y: -30 },
      { x: 58, y: -50 },
      { x: 62, y: -12 },
    ];
    return offsets.map((position, index) => (
      <Rectangle
        key={index}
        modifiers={[
          foregroundStyle(color),
          frame({ width: 4, height: 8 }),
          opacity(0.35),
          rotationEffect(20 + index * 50),
          offset(position),
        ]}
      />
    ));
  }

  /** A Day or Moment in white, over its cover or its colour. */
  function renderSingleItem(item: WidgetItem) {
    const { accent, onAccent } = content.palettes.light;
    const size = item.kind === 'moment' ? 30 : item.todayStyle ? 38 : 44;
    const style = styleText(size, 'bold', onAccent).concat(minimumScaleFactor(0.4));
    const alignLeading = frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'leading' });
    return (
      <ZStack
        modifiers={[
          containerBackground(item.color?.light ?? accent, 'widget'),
          widgetURL(getItemUrl(item)),
        ]}
      >
        {item.cover && isFullColor && renderCover(item.cover.uri)}
        {item.todayStyle === 'confetti' && renderConfetti(onAccent)}
        <VStack
          alignment="leading"
          spacing={0}
          modifiers={[alignLeading, padding({ vertical: 14, horizontal: 14 })]}
        >
          {(!item.cover || item.todayStyle) && (
            <Image
              systemName={item.symbol}
              size={20}
              color={onAccent}
              modifiers={[accessibilityHidden()]}
            />
          )}
          <Spacer minLength={0} />
          {item.timerStyle ? (
            renderTimer(item, style, 'leading')
          ) : (
            <Text modifiers={style}>{item.figure}</Text>
          )}
          {!item.todayStyle && (
            <Text modifiers={styleCaption(onAccent)}>
              {(item.timerStyle ? item.valueText : item.caption).toUpperCase()}
            </Text>
          )}
          <Text modifiers={styleText(15, 'bold', onAccent, 2)}>{item.title}</Text>
        </VStack>
      </ZStack>
    );
  }

  function renderRing(goal: WidgetItem, size: number) {
    const color = getColor(goal);
    const fraction = goal.quantity ? goal.quantity.amount / goal.quantity.target : 0;
    const ring = (
      <ZStack modifiers={[frame({ width: size, height: size })]}>
        {/* The disc makes the whole ring a tap target. */}
        <Circle
          modifiers={[
            foregroundStyle(goal.isChecked ? color : palette.page),
            opacity(isFullColor ? 1 : 0.25),
          ]}
        />
        {!goal.isChecked && (
          <ProgressView value={fraction} modifiers={[progressViewStyle('circular'), tint(color)]} />
        )}
        <Image
          systemName={goal.isChecked ? 'checkmark' : goal.symbol}
          size={size * 0.38}
          color={goal.isChecked ? palette.onAccent : color}
        />
      </ZStack>
    );
    // The fallback entry has no date to which a tap could belong.
    if (!content.today || goal.isDisabled) return ring;
    const tappedAt = Date.now();
    const tap = {
      id: tappedAt + ':' + taps.length,
      tappedAt,
      goalId: goal.id,
      day: content.today,
      isChecked: !goal.isChecked,
    };
    const action = goal.isChecked && !goal.quantity ? labels.undoCheckIn : labels.checkIn;
    return (
      <Button
        target={goal.id}
        onPress={() => ({ taps: taps.concat(tap) })}
        modifiers={[buttonStyle('plain'), accessibilityLabel(action + ': ' + goal.title)]}
      >
        {ring}
      </Button>
    );
  }

  function renderSingleGoal(goal: WidgetItem) {
    return (
      <VStack spacing={4}>
        {renderRing(goal, 76)}
        <Text modifiers={styleText(15, 'bold', palette.ink)}>{goal.title}</Text>
        <Text modifiers={styleCaption(palette.muted)}>{goal.valueText.toUpperCase()}</Text>
      </VStack>
    );
  }

  function renderGoalCell(goal: WidgetItem) {
    const style = styleText(12, 'semibold', palette.ink);
    return (
      <VStack spacing={4} modifiers={[frame({ maxWidth: Infinity })]}>
        {renderRing(goal, 54)}
        <Link destination={getItemUrl(goal)}>
          <HStack spacing={3}>
            <Text modifiers={style}>{goal.title}</Text>
            {goal.quantity && (
              <Text modifiers={style.concat(layoutPriority(1))}>
                {formatQuantity(goal.quantity)}
              </Text>
            )}
          </HStack>
        </Link>
      </VStack>
    );
  }

  function renderRow(item: WidgetItem) {
    const style = styleText(15, 'bold', getColor(item));
    // A timer takes all the width that it is offered.
    const timerFrame = frame({ width: item.timerStyle === 'clock' ? 80 : 120 });
    const timerModifiers = style.concat(minimumScaleFactor(0.7), timerFrame);
    return (
      <Link destination={getItemUrl(item)}>
        <HStack spacing={8} modifiers={[frame({ maxHeight: 48 })]}>
          {renderThumbnail(item)}
          <Text modifiers={styleText(15, 'regular', palette.ink)}>{item.title}</Text>
          <Spacer minLength={0} />
          {item.timerStyle ? (
            renderTimer(item, timerModifiers, 'trailing')
          ) : (
            <Text modifiers={style.concat(layoutPriority(1))}>{item.valueText}</Text>
          )}
        </HStack>
      </Link>
    );
  }

  function renderHeader() {
    // The summary is out of date until the app has applied the taps.
    const subtitle = taps.length > 0 ? '' : content.subtitle;
    return (
      <VStack spacing={6}>
        <HStack alignment="firstTextBaseline">
          <Text modifiers={styleText(15, 'bold', palette.ink)}>{labels.title}</Text>
          <Spacer />
          <Text modifiers={styleCaption(palette.muted)}>{subtitle.toUpperCase()}</Text>
        </HStack>
        {renderRule(palette.accent, 2)}
      </VStack>
    );
  }

  function renderFooter(itemLimit: number) {
    const hiddenCount = content.totalCount - itemLimit;
    return (
      hiddenCount > 0 && (
        <Text modifiers={styleText(12, 'regular', palette.muted)}>
          {labels.more.replace('#', String(hiddenCount))}
        </Text>
      )
    );
  }

  function renderList(rowLimit: number) {
    return (
      <VStack
        alignment="leading"
        spacing={0}
        modifiers={[frame({ maxHeight: Infinity, alignment: 'top' })]}
      >
        {renderHeader()}
        {items
          .slice(0, rowLimit)
          .map((item, index) => [index > 0 && renderRule(palette.rule, 1), renderRow(item)])}
        {renderFooter(rowLimit)}
      </VStack>
    );
  }

  function renderGoalGrid(rowLimit: number) {
    const columnCount = 4;
    const rowCount = Math.min(rowLimit, Math.ceil(items.length / columnCount));
    return (
      <VStack alignment="leading" spacing={0} modifiers={[fillSpace]}>
        {rowLimit > 1 && renderHeader()}
        {Array.from({ length: rowCount }, (_, row) => (
          <HStack key={row} spacing={4} modifiers={[frame({ maxHeight: Infinity })]}>
            {items.slice(row * columnCount, (row + 1) * columnCount).map(renderGoalCell)}
          </HStack>
        ))}
        {renderFooter(rowLimit * columnCount)}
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
  const isGoals = content.name === 'GoalsWidget';
  if (family === 'systemMedium')
    return renderPage(content.listUrl, isGoals ? renderGoalGrid(1) : renderList(3));
  if (family === 'systemLarge')
    return renderPage(content.listUrl, isGoals ? renderGoalGrid(3) : renderList(6));
  if (!selectedItem) return renderPage(url, renderMessage('magnifyingglass', message));
  return isGoals ? renderPage(url, renderSingleGoal(selectedItem)) : renderSingleItem(selectedItem);
}
