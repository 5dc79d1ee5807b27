import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import boldFont from 'pretendard/dist/public/static/Pretendard-Bold.otf';
import regularFont from 'pretendard/dist/public/static/Pretendard-Regular.otf';
import semiBoldFont from 'pretendard/dist/public/static/Pretendard-SemiBold.otf';

import { FONT_FAMILIES } from '@/constants/theme';

/** Returns true once loading has settled. After a failure, text uses the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONT_FAMILIES.regular]: regularFont,
    [FONT_FAMILIES.semiBold]: semiBoldFont,
    [FONT_FAMILIES.bold]: boldFont,
    ...Ionicons.font,
  });
  return isLoaded || error !== null;
}
