import type { ScreenTable } from '@/types/routes';
import type { CareRoutes } from '@/types/routes/care';

export const careScreens: ScreenTable<CareRoutes> = {};
