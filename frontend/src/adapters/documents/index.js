import { cameraPermission } from './cameraPermission';
import { filePicker } from './filePicker';
import { fileSystem } from './fileSystem';
import { imageEncoder } from './imageEncoder';
import { imagePicker } from './imagePicker';
import { printer } from './printer';
import { scanner } from './scanner';
import { sharing } from './sharing';

export const documentAdapters = {
  cameraPermission,
  filePicker,
  fileSystem,
  imageEncoder,
  imagePicker,
  printer,
  scanner,
  sharing,
};
