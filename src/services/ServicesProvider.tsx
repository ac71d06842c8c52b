import { createContext, useContext, type ComponentType, type ReactNode } from 'react';

import type { BillingService } from './billing.types';
import type { DateTimePickerProps } from './dateTimePicker.types';
import type {
  ClipboardService,
  DocumentPicker,
  HapticsService,
  ImagePicker,
  SharingService,
  TokenStorage,
} from './device.types';
import type { MapViewProps } from './map.types';
import type { PushService } from './push.types';

/** Everything that needs a device or a vendor. Each entry point passes its own set to `<App>`. */
export interface Services {
  /** Address of the server, without a trailing slash. */
  apiBaseUrl: string;
  tokenStorage: TokenStorage;
  imagePicker: ImagePicker;
  documentPicker: DocumentPicker;
  sharing: SharingService;
  clipboard: ClipboardService;
  haptics: HapticsService;
  push: PushService;
  billing: BillingService;
  MapView: ComponentType<MapViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

interface ServicesProviderProps {
  services: Services;
  children: ReactNode;
}

const ServicesContext = createContext<Services | null>(null);

export function ServicesProvider({ services, children }: ServicesProviderProps) {
  return <ServicesContext.Provider value={services}>{children}</ServicesContext.Provider>;
}

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (services === null) {
    throw new Error('useServices was called outside a ServicesProvider');
  }
  return services;
}
