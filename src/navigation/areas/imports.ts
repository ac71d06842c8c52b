import { CsvImportScreen } from '../../screens/imports/CsvImportScreen';
import { ReviewQueueScreen } from '../../screens/imports/ReviewQueueScreen';
import { StoreFormScreen } from '../../screens/imports/StoreFormScreen';
import { StoreScreen } from '../../screens/imports/StoreScreen';
import type {
  StoreConnectionResponse,
  StorePlatform,
} from '../../services/api/generated/endpoints.schemas';
import type { NavigationArea } from '../area.types';

export type ImportsParamList = {
  ReviewQueue: undefined;
  CsvImport: undefined;
  /** `secret` is set only straight after connecting, since the server shows it once. */
  Store: { connectionId: string; secret?: string };
  StoreForm: { platform: StorePlatform; connection?: StoreConnectionResponse };
};

export const importsArea: NavigationArea<ImportsParamList> = {
  screens: {
    ReviewQueue: ReviewQueueScreen,
    CsvImport: CsvImportScreen,
    Store: StoreScreen,
    StoreForm: StoreFormScreen,
  },
};
