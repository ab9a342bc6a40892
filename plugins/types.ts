import type { WIDGET_SIZES } from '../widgets/sizes';

type Strings = {
  widgetName: string;
  widgetDescription: string;
  widgetInvitation: string;
  saveImage: string;
};

/** The text that the system shows without running the app, by locale. */
export type SystemStrings = Record<string, Strings> & { en: Strings };

export type WidgetPluginProps = { sizes: typeof WIDGET_SIZES; strings: SystemStrings };
