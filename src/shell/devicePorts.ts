import { clock } from '@/platform/clock';
import { crashReports } from '@/platform/crashReports';
import { lifecycle } from '@/platform/lifecycle';
import { links } from '@/platform/links';
import { locale } from '@/platform/locale';
import { notifier } from '@/platform/notifier';
import { temporaryFiles } from '@/platform/temporaryFiles';
import { vaultPorts } from '@/platform/vaultPorts';
import type { Ports } from '@/ports';

/** The one place that joins ports to adapters. */
export const devicePorts: Ports = {
  ...vaultPorts,
  clock,
  lifecycle,
  locale,
  links,
  notifier,
  temporaryFiles,
  crashReports,
  documents: async () => (await import('@/platform/documents')).documents,
  files: async () => (await import('@/platform/files')).files,
  photos: async () => (await import('@/platform/photos')).photos,
  textReader: async () => (await import('@/platform/textReader')).textReader,
};
