export interface ExpoCommand {
  name: string;
  args: string[];
  environment: Record<string, string>;
  /** Expo prints its QR code and reads key commands only when it has the terminal. */
  inheritsTerminal: boolean;
}

interface LaunchConfig {
  lanAddress: string;
  ports: { api: number; phone: number; preview: number };
  devClient?: boolean;
}

export function createPhoneCommand({ lanAddress, ports, devClient }: LaunchConfig): ExpoCommand {
  return {
    name: 'phone',
    args: ['start', devClient ? '--dev-client' : '--go', '--port', String(ports.phone)],
    environment: {
      EXPO_PUBLIC_API_URL: `http://${lanAddress}:${ports.api}`,
      REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
    },
    inheritsTerminal: true,
  };
}

export function createPreviewCommand({ ports }: LaunchConfig): ExpoCommand {
  return {
    name: 'preview',
    args: ['start', 'dev/preview', '--web', '--port', String(ports.preview)],
    environment: { EXPO_PUBLIC_API_URL: `http://localhost:${ports.api}`, BROWSER: 'none' },
    inheritsTerminal: false,
  };
}
