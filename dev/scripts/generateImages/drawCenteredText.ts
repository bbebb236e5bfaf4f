import sharp from 'sharp';

interface Font {
  name: string;
  filePath: string;
}

export const FONTS = {
  text: {
    name: 'Archivo SemiBold',
    filePath: require.resolve('../../../src/assets/fonts/Archivo-SemiBold.ttf'),
  },
  icons: {
    name: 'Material Design Icons',
    filePath:
      require.resolve('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
  },
};

const OVERSAMPLING_FACTOR = 12;

/**
 * Returns an SVG image element of `text`, centered on the origin. SVG's own
 * text element could use only the fonts that are installed on the machine.
 */
export async function drawCenteredText(
  text: string,
  font: Font,
  fontSize: number,
  color: string,
): Promise<string> {
  const { data, info } = await sharp({
    text: {
      text: `<span foreground="${color}">${text}</span>`,
      font: `${font.name} ${fontSize}`,
      fontfile: font.filePath,
      dpi: 72 * OVERSAMPLING_FACTOR,
      rgba: true,
    },
  })
    .png()
    .toBuffer({ resolveWithObject: true });
  const width = info.width / OVERSAMPLING_FACTOR;
  const height = info.height / OVERSAMPLING_FACTOR;
  return `<image x="${-width / 2}" y="${-height / 2}" width="${width}" height="${height}" href="data:image/png;base64,${data.toString('base64')}"/>`;
}
