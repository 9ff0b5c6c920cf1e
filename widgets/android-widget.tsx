'use no memo';

import type { ReactElement } from 'react';
import {
  type ColorProp,
  FlexWidget,
  TextWidget,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import type { WidgetContent, WidgetDetail } from '@/domain/widget/content';
import { type ColorToken, FONT_FAMILIES, PALETTES, RADII, SPACING, TYPOGRAPHY } from '@/lib/theme';

// The library calls these components as plain functions: no hooks, fragments or null results.

type WidgetColors = Record<ColorToken, ColorProp>;

/** From this width in dp, the details are beside the steps instead of below them. */
const MIN_WIDE_WIDTH = 250;
const SMALL_FONT_SIZE = TYPOGRAPHY.caption.fontSize;
const BAR_HEIGHT = 6;
const DOT_SIZE = 8;

/** Returns both themes. Android picks one, and switches without running the app. */
export function renderAndroidWidget(content: WidgetContent, widthDp: number): WidgetRepresentation {
  const isWide = widthDp >= MIN_WIDE_WIDTH;
  const { light, dark } = PALETTES as Record<keyof typeof PALETTES, WidgetColors>;
  return {
    light: <AndroidWidget content={content} colors={light} isWide={isWide} />,
    dark: <AndroidWidget content={content} colors={dark} isWide={isWide} />,
  };
}

interface AndroidWidgetProps {
  content: WidgetContent;
  colors: WidgetColors;
  isWide: boolean;
}

function AndroidWidget({ content, colors, isWide }: AndroidWidgetProps): ReactElement {
  const hasDetails = content.details.length > 0;
  const details = (
    <FlexWidget style={isWide ? { marginLeft: SPACING.gutter, flexGap: 8 } : { marginTop: 4 }}>
      {content.details.map((detail) => (
        <Detail
          key={detail.metric}
          detail={detail}
          colors={colors}
          size={isWide ? 20 : SMALL_FONT_SIZE}
        />
      ))}
    </FlexWidget>
  );

  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={content.accessibilityLabel}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        flexDirection: 'row',
        alignItems: 'center',
        padding: SPACING.gap,
        borderRadius: RADII.card,
        backgroundColor: colors.surface,
      }}
    >
      <FlexWidget style={{ flex: 1, width: 0 }}>
        <Label text={content.header} size={SMALL_FONT_SIZE} color={colors.muted} />
        <Label text={content.steps} size={isWide ? 38 : 28} color={colors.text} />
        <Label text={content.caption} size={SMALL_FONT_SIZE} color={colors.muted} />
        <ProgressBar progress={content.progress} colors={colors} />
        {hasDetails && !isWide && details}
      </FlexWidget>
      {hasDetails && isWide && details}
    </FlexWidget>
  );
}

function Label({
  text,
  size,
  color,
}: {
  text: string;
  size: number;
  color: ColorProp;
}): ReactElement {
  const fontFamily = size > SMALL_FONT_SIZE ? FONT_FAMILIES.extrabold : FONT_FAMILIES.semibold;
  // The launcher fixes the widget's size, so scaled text would be clipped.
  return (
    <TextWidget
      text={text}
      maxLines={1}
      truncate="END"
      allowFontScaling={false}
      style={{ fontFamily, fontSize: size, color }}
    />
  );
}

function ProgressBar({
  progress,
  colors,
}: {
  progress: number;
  colors: WidgetColors;
}): ReactElement {
  const percent = Math.floor(progress * 100);
  const barStyle = { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 };
  return (
    <FlexWidget
      style={{
        ...barStyle,
        width: 'match_parent',
        flexDirection: 'row',
        marginTop: 6,
        backgroundColor: colors.border,
      }}
    >
      <FlexWidget style={{ ...barStyle, flex: percent, width: 0, backgroundColor: colors.steps }} />
      <FlexWidget style={{ ...barStyle, flex: 100 - percent, width: 0 }} />
    </FlexWidget>
  );
}

interface DetailProps {
  detail: WidgetDetail;
  colors: WidgetColors;
  size: number;
}

function Detail({ detail, colors, size }: DetailProps): ReactElement {
  return (
    <FlexWidget style={{ flexDirection: 'row', alignItems: 'center', flexGap: 6 }}>
      <FlexWidget
        style={{
          width: DOT_SIZE,
          height: DOT_SIZE,
          borderRadius: DOT_SIZE / 2,
          backgroundColor: colors[detail.metric],
        }}
      />
      <Label text={detail.text} size={size} color={colors.text} />
    </FlexWidget>
  );
}
