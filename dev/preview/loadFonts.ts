import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import archivoBold from '../../src/assets/fonts/Archivo-Bold.ttf';
import archivoMedium from '../../src/assets/fonts/Archivo-Medium.ttf';
import archivoRegular from '../../src/assets/fonts/Archivo-Regular.ttf';
import archivoSemiBold from '../../src/assets/fonts/Archivo-SemiBold.ttf';
import latoBold from '../../src/assets/fonts/Lato-Bold.ttf';
import latoRegular from '../../src/assets/fonts/Lato-Regular.ttf';

const FONT_URLS_BY_FAMILY = {
  'Archivo-Bold': archivoBold,
  'Archivo-Medium': archivoMedium,
  'Archivo-Regular': archivoRegular,
  'Archivo-SemiBold': archivoSemiBold,
  'Lato-Bold': latoBold,
  'Lato-Regular': latoRegular,
  MaterialDesignIcons: iconFont,
};

/** Registers the fonts that the native projects bundle, under the same names. */
export async function loadFonts(): Promise<void> {
  await Promise.all(
    Object.entries(FONT_URLS_BY_FAMILY).map(async ([family, url]) =>
      document.fonts.add(await new FontFace(family, `url("${url}")`).load()),
    ),
  );
}
