const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require('expo/config-plugins');

const COLOR_NAME = 'colorAccent';

function createColorMod(value) {
  return (config) => {
    config.modResults = AndroidConfig.Colors.assignColorValue(config.modResults, {
      name: COLOR_NAME,
      value,
    });
    return config;
  };
}

function addColorToAppTheme(config) {
  config.modResults = AndroidConfig.Styles.assignStylesValue(config.modResults, {
    add: true,
    parent: AndroidConfig.Styles.getAppThemeGroup(),
    name: COLOR_NAME,
    value: `@color/${COLOR_NAME}`,
  });
  return config;
}

/** Replaces the default teal of Android's calendar and text selection with `light` and `dark`. */
module.exports = function withAndroidAccentColor(config, { light, dark }) {
  const lightConfig = withAndroidColors(config, createColorMod(light));
  const darkConfig = withAndroidColorsNight(lightConfig, createColorMod(dark));
  return withAndroidStyles(darkConfig, addColorToAppTheme);
};
