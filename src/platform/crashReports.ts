import type { CrashReports } from '@/ports/crashReports';

export const crashReports: CrashReports = { available: false };
