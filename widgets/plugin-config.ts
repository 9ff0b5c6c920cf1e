/** Identifies the widget on both platforms. It is also the name of the generated native class. */
export const WIDGET_NAME = 'TodayWidget';
const DISPLAY_NAME = 'Today’s steps';
const DESCRIPTION = 'See how close you are to your daily goal.';
const FONT_DIRECTORY = './node_modules/@expo-google-fonts/manrope';
/** The shortest period that Android allows. Each update redraws the stored snapshot. */
const ANDROID_UPDATE_PERIOD_MS = 30 * 60 * 1000;

export const WIDGET_PLUGINS: [string, object][] = [
  [
    'expo-widgets',
    {
      widgets: [
        {
          name: WIDGET_NAME,
          displayName: DISPLAY_NAME,
          description: DESCRIPTION,
          ios: { supportedFamilies: ['systemSmall', 'systemMedium'] },
        },
      ],
    },
  ],
  [
    'react-native-android-widget',
    {
      fonts: [
        `${FONT_DIRECTORY}/600SemiBold/Manrope_600SemiBold.ttf`,
        `${FONT_DIRECTORY}/800ExtraBold/Manrope_800ExtraBold.ttf`,
      ],
      widgets: [
        {
          name: WIDGET_NAME,
          label: DISPLAY_NAME,
          description: DESCRIPTION,
          previewImage: './assets/widget-preview.png',
          minWidth: '130dp',
          minHeight: '150dp',
          targetCellWidth: 2,
          targetCellHeight: 2,
          resizeMode: 'horizontal|vertical',
          updatePeriodMillis: ANDROID_UPDATE_PERIOD_MS,
        },
      ],
    },
  ],
];
