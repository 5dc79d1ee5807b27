const {
  AndroidConfig: { Colors, Styles },
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require('expo/config-plugins');

const COLOR_NAMES_BY_ATTRIBUTE = {
  'android:windowBackground': 'background',
  colorAccent: 'primary',
};

function assignColors(config, colors) {
  for (const [name, value] of Object.entries(colors)) {
    config.modResults = Colors.assignColorValue(config.modResults, { name: `app_${name}`, value });
  }
  return config;
}

function assignThemeAttributes(config) {
  for (const [attribute, colorName] of Object.entries(COLOR_NAMES_BY_ATTRIBUTE)) {
    config.modResults = Styles.assignStylesValue(config.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: attribute,
      value: `@color/app_${colorName}`,
    });
  }
  return config;
}

/**
 * Sets the colours that Android draws itself: the window behind the app, the text cursor and the
 * selection handles. Expo's `backgroundColor` setting has no dark variant.
 *
 * @typedef {{ background: string, primary: string }} ThemeColors
 * @type {import('expo/config-plugins').ConfigPlugin<{ light: ThemeColors, dark: ThemeColors }>}
 */
module.exports = function withAndroidThemeColors(config, { light, dark }) {
  config = withAndroidColors(config, (colorsConfig) => assignColors(colorsConfig, light));
  config = withAndroidColorsNight(config, (colorsConfig) => assignColors(colorsConfig, dark));
  return withAndroidStyles(config, assignThemeAttributes);
};
