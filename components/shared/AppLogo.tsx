import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

import logoImage from '@/assets/images/logo.png';

export function AppLogo(): ReactNode {
  return <Image source={logoImage} style={styles.logo} />;
}

const styles = StyleSheet.create({
  logo: { width: 64, height: 64 },
});
