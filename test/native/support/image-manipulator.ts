// Stands in for the native manipulator. As on Android, a JPEG is black where the picture was clear.
import { File, Paths } from 'expo-file-system';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

const save = async (uri, { maxWidth, maxHeight }, { format }) => {
  const { data, info } = await sharp(Buffer.from(await new File(uri).bytes()))
    .autoOrient()
    .resize(maxWidth, maxHeight, { fit: 'inside', withoutEnlargement: true })
    .flatten(format === SaveFormat.JPEG && { background: 'black' })
    .toFormat(format)
    .toBuffer({ resolveWithObject: true });
  const file = new File(Paths.cache, `manipulated-${randomUUID()}.${format}`);
  await file.write(new Uint8Array(data));
  return { uri: file.uri, width: info.width, height: info.height };
};

export const ImageManipulator = {
  manipulate: (uri, bounds) => ({
    renderAsync: async () => ({ saveAsync: (options) => save(uri, bounds, options), release() {} }),
    release() {},
  }),
};
