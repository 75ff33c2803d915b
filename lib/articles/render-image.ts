import type { ImageManipulatorContext, SaveOptions } from 'expo-image-manipulator';

/** Saves a manipulation to a temporary file, and frees its bitmaps without waiting to be collected. */
export const renderImage = async (context: ImageManipulatorContext, options: SaveOptions) => {
  try {
    const image = await context.renderAsync();
    return await image.saveAsync(options).finally(() => image.release());
  } finally {
    context.release();
  }
};
