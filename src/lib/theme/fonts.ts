import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import regularFont from '@/assets/fonts/Hind-Regular.ttf';
import semiBoldFont from '@/assets/fonts/Hind-SemiBold.ttf';
import { fontFamilies } from './tokens';

/** The fonts that load while the splash screen is visible, by family name. */
export const fontSources = {
  [fontFamilies.regular]: regularFont,
  [fontFamilies.bold]: semiBoldFont,
  MaterialDesignIcons: iconFont,
};
