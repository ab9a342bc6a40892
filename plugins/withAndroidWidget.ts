import { cpSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import {
  AndroidConfig,
  withDangerousMod,
  withPlugins,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';
import type { Widget } from 'react-native-android-widget';
import type { WidgetPluginProps } from './types';

const FONTS = 'assets/generated';

/** Android's rule for launchers that size a widget in dp rather than in cells. */
const cellsToDp = (cells: number): `${number}dp` => `${cells * 70 - 30}dp`;

/** The library's options allow neither an initial layout nor a translated description. */
const withProviderInfo: ConfigPlugin<Widget[]> = (config, widgets) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const { projectRoot } = mod.modRequest;
      const resources = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
      cpSync(
        join(projectRoot, 'plugins/templates/widget_initial.xml'),
        join(resources, 'layout/widget_initial.xml'),
      );
      for (const { name } of widgets) {
        const path = join(resources, `xml/widgetprovider_${name.toLowerCase()}.xml`);
        const xml = await XML.readXMLAsync({ path });
        Object.assign((xml['appwidget-provider'] as { $: object }).$, {
          'android:initialLayout': '@layout/widget_initial',
          'android:description': '@string/widget_description',
        });
        await XML.writeXMLAsync({ path, xml });
      }
      return mod;
    },
  ]);

const withAndroidWidget: ConfigPlugin<WidgetPluginProps> = (config, { sizes }) => {
  const widgets = Object.entries(sizes).flatMap(([size, entry]): Widget[] => {
    if (!('android' in entry)) return [];
    const { name, columns, rows } = entry.android;
    return [
      {
        name,
        label: '@string/widget_name',
        previewImage: `./assets/images/widget-${size}.png`,
        minWidth: cellsToDp(columns),
        minHeight: cellsToDp(rows),
        targetCellWidth: columns,
        targetCellHeight: rows,
        resizeMode: 'horizontal|vertical',
        // The backstop for the midnight alarm.
        updatePeriodMillis: 30 * 60_000,
      },
    ];
  });
  const fonts = readdirSync(join(__dirname, '..', FONTS))
    .filter((file) => file.endsWith('.ttf') && file !== 'Icons.ttf')
    .map((file) => `./${FONTS}/${file}`);
  // Mods run last to first, so ours finds the library's files.
  return withPlugins(config, [
    [withProviderInfo, widgets],
    ['react-native-android-widget', { fonts, widgets }],
  ]);
};

export default withAndroidWidget;
