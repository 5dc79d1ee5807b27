import celebrationImage from '@lobehub/fluent-emoji-3d/assets/1f389.webp';
import headphonesImage from '@lobehub/fluent-emoji-3d/assets/1f3a7.webp';
import targetImage from '@lobehub/fluent-emoji-3d/assets/1f3af.webp';
import booksImage from '@lobehub/fluent-emoji-3d/assets/1f4da.webp';
import antennaImage from '@lobehub/fluent-emoji-3d/assets/1f4e1.webp';
import packageImage from '@lobehub/fluent-emoji-3d/assets/1f4e6.webp';
import magnifierImage from '@lobehub/fluent-emoji-3d/assets/1f50d.webp';
import warningImage from '@lobehub/fluent-emoji-3d/assets/26a0-fe0f.webp';
import starImage from '@lobehub/fluent-emoji-3d/assets/2b50.webp';

export const ILLUSTRATIONS = {
  antenna: antennaImage,
  books: booksImage,
  celebration: celebrationImage,
  headphones: headphonesImage,
  magnifier: magnifierImage,
  package: packageImage,
  star: starImage,
  target: targetImage,
  warning: warningImage,
};

export type IllustrationName = keyof typeof ILLUSTRATIONS;
