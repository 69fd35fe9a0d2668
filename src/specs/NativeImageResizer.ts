import { TurboModuleRegistry, type TurboModule } from 'react-native';

interface ResizedImage {
  uri: string;
  width: number;
  height: number;
  sizeBytes: number;
}

export interface Spec extends TurboModule {
  /** Writes a temporary JPEG. `jpegQuality` ranges from 0 to 1. */
  resizeImage(
    sourceUri: string,
    maxLongEdgePx: number,
    jpegQuality: number,
  ): Promise<ResizedImage>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('ImageResizer');
