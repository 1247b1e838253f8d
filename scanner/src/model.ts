export const MODEL = 'MobileNetV2Mid';

/** The model reads a square of RGB pixels with this side. */
export const SIDE = 224;
