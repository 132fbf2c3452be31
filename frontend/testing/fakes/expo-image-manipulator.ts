import { File, Paths } from './expo-file-system';

export const SaveFormat = { JPEG: 'jpeg' };

/** Every source image has this size. */
const SOURCE_SIZE = { width: 4_000, height: 3_000 };

function createContext(uri) {
  let size = SOURCE_SIZE;
  const context = {
    crop({ originX, originY, width, height }) {
      const margins = [originX, originY, size.width - originX - width, size.height - originY - height];
      if (margins.some((margin) => !Number.isInteger(margin) || margin < 0))
        throw new Error('Invalid crop rectangle.');
      return context.resize({ width, height });
    },
    resize(nextSize) {
      size = nextSize;
      return context;
    },
    async renderAsync() {
      if (!new File(uri).exists) throw new Error(`No such image: ${uri}`);
      return { ...size, saveAsync: async ({ format }) => saveImage({ ...size, format }), release() {} };
    },
    release() {},
  };
  return context;
}

/** A saved image's content is its description as JSON. */
function saveImage(description) {
  const file = new File(Paths.cache, 'manipulated.jpg');
  file.create({ overwrite: true });
  file.write(JSON.stringify(description));
  return { uri: file.uri };
}

export const ImageManipulator = { manipulate: createContext };
